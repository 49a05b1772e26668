import type { Condition } from '@otn/domain';
import type { GuidanceEvent } from '@otn/guidance';
import type { Rank } from '../queue/message';
import type { SpeechKey } from '../wording/phrasebook';
import type { Wording } from '../wording/wording';
import type { NarratorOptions } from './context';

/** One phrase that is not about a turn or the words of a condition. */
export interface Remark {
  /** A function is called at the moment of speaking, and gives false once it no longer holds. */
  words: SpeechKey | ((wording: Wording) => string | false);
  rank: Rank;
  /** A newer remark on a topic replaces one that has not been heard out. */
  topic?: string;
}

/** More would keep the voice from what lies ahead. The screen lists them all. */
const MISSED_NAMED = 3;

export const remarkOnMissed = (missed: Condition[], { view }: NarratorOptions): Remark => ({
  words: ({ t, naming }) =>
    [
      t('missed', { count: missed.length }),
      ...missed.slice(-MISSED_NAMED).map((condition) => naming(condition, view().chainageM)),
    ].join(' '),
  rank: 'first',
});

/** What is said on an event of the engine, if anything. */
export function remarkOn(event: GuidanceEvent, { view, free }: NarratorOptions): Remark | null {
  switch (event.type) {
    case 'slowDown':
    case 'overspeed':
      return {
        words: ({ t, speed }) =>
          view().speedKmh > event.limitKmh && t(event.type, { speed: speed(event.limitKmh) }),
        rank: 'urgent',
        topic: `speed ${event.limitKmh}`,
      };
    case 'state':
      if (event.state === 'deviated') {
        return { words: free ? 'leftRoute' : 'deviated', rank: 'alarm', topic: 'route' };
      }
      if (event.state === 'finished' && !event.byHand) return { words: 'arrived', rank: 'notice' };
      if (event.state !== 'onRoute' || free) return null;
      return {
        words: event.previous === 'toStart' ? 'joined' : 'returned',
        rank: 'first',
        topic: 'route',
      };
    case 'stillDeviated':
      return { words: 'deviated', rank: 'alarm', topic: 'route' };
    case 'wrongTurn':
      // A routed way is replaced a moment later, which needs no alarm.
      return free ? null : { words: 'wrongTurn', rank: 'alarm', topic: 'route' };
    case 'gps':
      if (view().status === 'toStart') return null;
      return { words: event.weak ? 'gpsLost' : 'gpsFound', rank: 'first', topic: 'gps' };
    case 'estimatingStopped':
      return { words: 'gpsGone', rank: 'first', topic: 'gps' };
    case 'wrongWay':
    case 'notBegun':
      return { words: event.type, rank: 'alarm' };
    case 'paused':
    case 'resumed':
      return { words: event.type, rank: 'first', topic: 'rest' };
    default:
      return null;
  }
}
