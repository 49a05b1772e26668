import { countWhile, rulesOf, type Condition } from '@otn/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/features/conditions/components/CallButton';
import { useCountdown } from '../hooks/use-countdown';
import { Banner } from './Banner';

/** The voice asks for the call five minutes ahead, which at motorway speed is within this. */
const AHEAD_M = 8_000;
/** For a driver who stops just behind the place to make the call. */
const BEHIND_M = 300;

interface CallBannerProps {
  conditions: readonly Condition[];
  chainageM: number;
  /** Whom to call where the permit names no number. */
  contact: ReactNode;
}

const callsOf = (conditions: readonly Condition[]) =>
  conditions.flatMap((condition) => {
    const call = !condition.general && rulesOf(condition).find((rule) => rule.kind === 'phone');
    return call ? [{ atM: condition.chainageM, phone: call.phone }] : [];
  });

/** The next call that the permit asks for, however many other conditions come before it. */
export function CallBanner({ conditions, chainageM, contact }: CallBannerProps) {
  const { t } = useTranslation('times');
  const countdown = useCountdown();
  const calls = useMemo(() => callsOf(conditions), [conditions]);
  const call = calls[countWhile(calls, ({ atM }) => atM + BEHIND_M < chainageM)];
  if (!call || call.atM - chainageM > AHEAD_M) return null;
  const title = t('callWithin', { distance: countdown(Math.max(0, call.atM - chainageM)) });
  if (call.phone) return <CallButton name={`${title} ·`} phone={call.phone} />;
  return (
    <Banner tone="accent" icon="call" title={title}>
      {contact}
    </Banner>
  );
}
