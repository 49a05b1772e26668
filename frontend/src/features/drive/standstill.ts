import type { GuidanceView } from '@otn/guidance';

const STANDSTILL_KMH = 3;

/** Only then does Drive offer anything to be read at length. */
export const isStanding = ({ speedKmh }: GuidanceView) => speedKmh < STANDSTILL_KMH;
