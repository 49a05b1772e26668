import type { Lane, Maneuver } from '@otn/domain';
import { expandAbbreviations } from './abbreviations';
import { sentence, sentences, type Phrasebook } from './phrasebook';

const ORDINAL_EXITS = ['1', '2', '3', '4', '5'] as const;

export interface TurnDetail {
  /** Road, sign and exit number, which take longer to say than an imminent turn is away. */
  names?: boolean;
  lanes?: boolean;
  following?: Maneuver;
}

function action({ t }: Phrasebook, { kind, roundaboutExit, stay, road }: Maneuver) {
  if (stay && road) {
    const onRoad = t('stay', { road });
    return kind === 'straight' ? onRoad : `${t(`turn.${kind}`)}, ${onRoad}`;
  }
  if (kind !== 'roundabout' || !roundaboutExit) return t(`turn.${kind}`);
  return t(`roundaboutExit.${ORDINAL_EXITS[roundaboutExit - 1] ?? 'numbered'}`, {
    number: roundaboutExit,
  });
}

/** Which lanes to be in. Nothing where any lane will do, or those that do are not side by side. */
export function laneAdvice({ t }: Phrasebook, lanes: readonly Lane[] = []): string {
  const follows = lanes.map((lane) => lane.follows);
  const [first, last] = [follows.indexOf(true), follows.lastIndexOf(true)];
  const count = follows.filter(Boolean).length;
  if (count === 0 || count === lanes.length || count !== last - first + 1) return '';
  const fromRight = lanes.length - 1 - last;
  if (first === 0) return t('lanes.left', { count });
  if (fromRight === 0) return t('lanes.right', { count });
  if (first === fromRight) return t('lanes.middle', { count });
  return count === 1
    ? t('lanes.numbered', { number: first + 1 })
    : t('lanes.range', { from: first + 1, to: last + 1 });
}

export function turn(book: Phrasebook, maneuver: Maneuver, aheadM: number, detail: TurnDetail) {
  const { t, place } = book;
  const { names, lanes, following } = detail;
  const { exitNumber, road, sign, stay } = maneuver;
  const name = (text: string) => expandAbbreviations(text, book.language);
  return sentences(
    sentence(
      place(Math.max(0, aheadM)),
      action(book, maneuver),
      names && exitNumber && t('exitNumber', { number: exitNumber }),
      names && road && !stay && t('onto', { road: name(road) }),
      names && sign && t('towards', { sign: name(sign) }),
      following && t('then', { turn: action(book, following) }),
    ),
    lanes && laneAdvice(book, maneuver.lanes),
  );
}
