import {
  isGap,
  LIMITS,
  longStraightLegs,
  measureRoute,
  routeLengthM,
  type ImportedLine,
  type LatLon,
  type RouteWarning,
} from '@otn/domain';
import { Refusal } from '../refusal';
import type { FoundLine } from './findings';

/** Pieces that do not meet. More than these are a street network, not something to choose from. */
const MAX_PIECES = 100;
/** A leg this many times as long as its line's median leg is a recorder's fault. */
const JUMP_FACTOR = 500;

/** Joins each piece to the one before it where they meet, so that only gaps are left between. */
function joinMeeting(pieces: LatLon[][]): LatLon[][] {
  const joined: LatLon[][] = [];
  for (const piece of pieces) {
    const last = joined.at(-1);
    if (!last || isGap(last.at(-1)!, piece[0]!)) joined.push(piece);
    else for (const point of piece.slice(1)) last.push(point);
  }
  return joined;
}

function describe({ name, turnPointsOnly, pieces }: FoundLine): ImportedLine {
  const points = pieces.flat();
  const route = measureRoute(points);
  const warning = (kind: RouteWarning['kind'], fromIndex: number, toIndex = fromIndex + 1) => {
    const fromM = route[fromIndex]!.chainageM;
    return { kind, fromIndex, toIndex, fromM, lengthM: route[toIndex]!.chainageM - fromM };
  };

  let end = -1;
  const gaps = pieces.slice(0, -1).map((piece) => (end += piece.length));
  const legsM = Float64Array.from(route.slice(1), (to, at) => to.chainageM - route[at]!.chainageM);
  const medianM = legsM.sort()[legsM.length >> 1] ?? 0;
  const warnings = [
    ...(turnPointsOnly ? [warning('turnPointsOnly', 0, points.length - 1)] : []),
    ...gaps.map((index) => warning('gap', index)),
    ...longStraightLegs(points)
      .filter(({ index }) => !gaps.includes(index))
      .map((leg) =>
        warning(leg.lengthM > JUMP_FACTOR * medianM ? 'jump' : 'longStraight', leg.index),
      ),
  ];
  warnings.sort((a, b) => a.fromIndex - b.fromIndex);
  return { name, lengthM: routeLengthM(route), points, warnings };
}

const has = ({ warnings }: ImportedLine, kind: RouteWarning['kind']) =>
  Number(warnings.some((warning) => warning.kind === kind));

/**
 * The lines to choose from, best first: the road's shape before turn points, a sound line before
 * one with a jump, and then the longest. A line with gaps is offered whole and piece by piece.
 */
export function linesToChooseFrom(found: FoundLine[]): ImportedLine[] {
  const lines = found.map((line) => ({
    ...line,
    name: line.name
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, LIMITS.lineChars),
    pieces: joinMeeting(line.pieces),
  }));
  const pieceCount = lines.reduce((count, { pieces }) => count + pieces.length, 0);
  if (pieceCount > MAX_PIECES) throw new Refusal('tooManyLines', `it has ${pieceCount}`);

  const apart = ({ name, pieces, ...line }: FoundLine) =>
    pieces.map((piece, index) => ({
      ...line,
      name: `${name} (${index + 1}/${pieces.length})`.trim(),
      pieces: [piece],
    }));
  return lines
    .flatMap((line) => (line.pieces.length > 1 ? [line, ...apart(line)] : [line]))
    .map(describe)
    .filter(({ lengthM }) => lengthM > 0)
    .sort(
      (a, b) =>
        has(a, 'turnPointsOnly') - has(b, 'turnPointsOnly') ||
        has(a, 'jump') - has(b, 'jump') ||
        b.lengthM - a.lengthM,
    );
}
