/** From its first number up to, but not including, its second: of time or of chainage. */
export type Interval = readonly [from: number, to: number];

/** Sorted, with those that touch or overlap made one. */
export function merged(intervals: readonly Interval[]): Interval[] {
  const result: [number, number][] = [];
  for (const [from, to] of [...intervals].sort((a, b) => a[0] - b[0])) {
    const last = result.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else if (from < to) result.push([from, to]);
  }
  return result;
}

/** The number of leading items that pass a test, which must fail for all the rest. */
export function countWhile<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the first of some merged intervals that holds `at` or lies after it. */
export const indexFrom = (intervals: readonly Interval[], at: number): number =>
  countWhile(intervals, ([, to]) => to <= at);

/** What of an interval lies within some merged ones. */
export function within(intervals: readonly Interval[], [from, to]: Interval): Interval[] {
  const beyond = countWhile(intervals, ([start]) => start < to);
  return intervals
    .slice(indexFrom(intervals, from), beyond)
    .map(([start, end]) => [Math.max(start, from), Math.min(end, to)]);
}

/** All that some merged intervals leave out. */
export const gapsOf = (intervals: readonly Interval[]): Interval[] =>
  [...intervals, [Infinity]].map(([to], index) => [intervals[index - 1]?.[1] ?? -Infinity, to!]);
