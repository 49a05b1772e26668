import type { PageText, Run, Sheet } from './page.types';

/** Text further than this from a right angle is a watermark or a stamp. In quarter turns. */
const SLANT = 0.05;
/** Fewer lines than this across the page's direction are a note in the margin. */
const SIDEWAYS_LINES = 3;

type Point = [x: number, y: number];

/** A point of a page of this size, after the page was turned clockwise. */
export function turnPoint([x, y]: Point, width: number, height: number, turns: number): Point {
  return turns === 0 ? [x, y] : turnPoint([height - y, x], height, width, turns - 1);
}

const lettersIn = (runs: Run[]) => runs.reduce((sum, { text }) => sum + text.length, 0);

/** A page's text in the order it was drawn: one sheet for each direction, the main one first. */
export function uprightRuns({ items, viewport, scanned = false }: PageText, page: number) {
  const [va, vb, vc, vd, ve, vf] = viewport.transform as [...Point, ...Point, ...Point];
  const { width, height } = viewport;
  const byTurns = new Map<number, Run[]>();
  for (const item of items) {
    const text = item.str.trim();
    if (!text) continue;
    const [a, b, c, d, e, f] = item.transform as [...Point, ...Point, ...Point];
    const quarters = Math.atan2(vb * a + vd * b, va * a + vc * b) / (Math.PI / 2);
    if (Math.abs(quarters - Math.round(quarters)) > SLANT) continue;
    const turns = (Math.round(quarters) + 4) % 4;
    const shown: Point = [va * e + vc * f + ve, vb * e + vd * f + vf];
    const [left, y] = turnPoint(shown, width, height, (4 - turns) % 4);
    if (!byTurns.has(turns)) byTurns.set(turns, []);
    byTurns.get(turns)!.push({ text, left, right: left + item.width, y, size: Math.hypot(c, d) });
  }
  return [...byTurns]
    .sort(([, a], [, b]) => lettersIn(b) - lettersIn(a))
    .filter(([, runs], rank) => !rank || new Set(runs.map(({ y }) => y)).size >= SIDEWAYS_LINES)
    .map(([turns, runs]) => {
      const size = turns % 2 ? { width: height, height: width } : { width, height };
      return { sheet: { page, turns, scanned, ...size } satisfies Sheet, runs };
    });
}

/** A table's cells also lead back up the page, but not this far. In type sizes. */
const COLUMN_CLIMB = 9;

/**
 * Splits a page that is set in two columns into what is read one after the other. The second
 * column shows in the drawing order, which climbs the page to a place near its middle.
 */
export function columnsOf(runs: Run[], { width }: Sheet): { runs: Run[]; shift: number }[] {
  for (let at = 1; at < runs.length; at++) {
    const { left, y, size } = runs[at]!;
    if (runs[at - 1]!.y - y < COLUMN_CLIMB * size || Math.abs(left / width - 0.53) > 0.09) continue;
    const gutter = left - 5 * size;
    let end = at;
    while (end < runs.length && runs[end]!.left >= gutter && runs[end]!.y > y - size) end++;
    const second = runs.slice(at, end);
    const bottom = Math.max(runs[at - 1]!.y, ...second.map((run) => run.y)) + size / 2;
    const others = [...runs.slice(0, at), ...runs.slice(end)];
    const first = others.filter((run) => run.y > y - 2 * size && run.y < bottom);
    // A form's labels, drawn before their values, do not fill their half.
    const isFilled = first.some((run) => run.right > 0.4 * width);
    if (!isFilled || first.some((run) => run.right > left)) continue;
    const leftOf = (some: Run[]) => Math.min(...some.map((run) => run.left));
    return [
      { runs: others.filter((run) => run.y < bottom), shift: 0 },
      { runs: second, shift: leftOf(second) - leftOf(first) },
      { runs: others.filter((run) => run.y >= bottom), shift: 0 },
    ];
  }
  return [{ runs, shift: 0 }];
}
