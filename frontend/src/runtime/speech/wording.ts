import type { Condition, Maneuver } from '@otn/domain';
import { METRES_PER_MILE, METRES_PER_YARD, type Units } from '@/i18n/formats';
import { i18n } from '@/i18n/instance';
import { expandAbbreviations, officialPhrases } from './official-text';
import { speakingSeconds } from './speaking-time';
import type { Phrase } from './voice-queue';

/** Nearer than this, a distance would be out of date before it is said. */
const HERE_M = 15;
const ORDINAL_EXITS = ['1', '2', '3', '4', '5'] as const;

/** A limit in the user's units, rounded down so that keeping to it never breaks the permit. */
export const limitIn = (units: Units, limitKmh: number) =>
  units === 'metric' ? limitKmh : Math.max(1, Math.floor((limitKmh * 1000) / METRES_PER_MILE));

function roundDistance(metres: number, units: Units) {
  const metric = units === 'metric';
  const short = metric ? metres : metres / METRES_PER_YARD;
  if (short < 995) {
    const count = short < 20 ? Math.round(short) : Math.round(short / 10) * 10;
    return { unit: metric ? 'metres' : 'yards', count } as const;
  }
  const long = metres / (metric ? 1000 : METRES_PER_MILE);
  const count = long < 10 ? Math.round(long * 10) / 10 : Math.round(long);
  return { unit: metric ? 'kilometres' : 'miles', count } as const;
}

/** What the voice says, in one language and one kind of units. */
export function wordingFor(language: string, units: Units) {
  const t = i18n.getFixedT(language, 'speech');
  const phrase = (text: string): Phrase => ({ text, language });
  const sentence = (...parts: (string | false | undefined)[]) =>
    phrase(`${parts.filter(Boolean).join(', ')}.`);

  function distance(sense: 'ahead' | 'behind' | 'length', metres: number) {
    const { unit, count } = roundDistance(metres, units);
    return t(`${sense}.${unit}`, { count });
  }

  function place(aheadM: number) {
    if (Math.abs(aheadM) <= HERE_M) return t('now');
    return distance(aheadM > 0 ? 'ahead' : 'behind', Math.abs(aheadM));
  }

  const speed = (limitKmh: number) =>
    t(units === 'metric' ? 'speed.kmh' : 'speed.mph', { count: limitIn(units, limitKmh) });

  /** What a condition asks, from its data. Without `vehicleM` it names no place. */
  function leadIn(condition: Condition, vehicleM?: number): Phrase {
    const { general, chainageM, endChainageM = chainageM, speedLimitKmh } = condition;
    const category = t(`category.${condition.category}`);
    const limit = speedLimitKmh !== undefined && speed(speedLimitKmh);
    if (general) return sentence(t('general'), condition.category !== 'other' && category, limit);

    const lengthM = endChainageM - Math.max(chainageM, vehicleM ?? 0);
    const length = lengthM >= 1 && distance('length', lengthM);
    const rule = limit && length ? t('limitWithLength', { speed: limit, length }) : limit || length;
    if (vehicleM === undefined) return sentence(category, rule);
    const isInside = vehicleM > chainageM + HERE_M && vehicleM <= endChainageM;
    return sentence(isInside ? t('inForce') : place(chainageM - vehicleM), category, rule);
  }

  function action({ kind, roundaboutExit }: Maneuver) {
    if (kind !== 'roundabout' || !roundaboutExit) return t(`turn.${kind}`);
    return t(`roundaboutExit.${ORDINAL_EXITS[roundaboutExit - 1] ?? 'numbered'}`, {
      number: roundaboutExit,
    });
  }

  /** An imminent turn leaves out names, which take longer to say than the turn is away. */
  function turn(maneuver: Maneuver, aheadM: number, imminent: boolean, following?: Maneuver) {
    const { exitNumber, road, sign } = maneuver;
    const { text } = sentence(
      place(Math.max(0, aheadM)),
      action(maneuver),
      !imminent && exitNumber && t('exitNumber', { number: exitNumber }),
      !imminent && road && t('onto', { road }),
      !imminent && sign && t('towards', { sign }),
      following && t('then', { turn: action(following) }),
    );
    return phrase(expandAbbreviations(text, language));
  }

  const announcement = (condition: Condition, vehicleM?: number) => [
    leadIn(condition, vehicleM),
    ...officialPhrases(condition),
  ];

  return {
    t,
    phrase,
    speed,
    leadIn,
    turn,
    announcement,
    /** An estimate of how long a first hearing takes, with its lead-in. */
    speakingMs: (condition: Condition) =>
      announcement(condition, condition.chainageM - condition.triggerBeforeM).reduce(
        (ms, { text }) => ms + 1000 * speakingSeconds(text),
        0,
      ),
  };
}

export type Wording = ReturnType<typeof wordingFor>;
