import type { Rule } from '../src';

/** A rule in a few characters, such as `lane:right` or `barred motorway 12345 06:00-09:00`. */
export function noted(rule: Rule): string {
  if (rule.kind !== 'drivingTime') return Object.values(rule).join(':');
  const { mode, roads, days, from, to, toDay, holidays, seasons = [] } = rule;
  return [
    mode,
    roads !== 'all' && roads,
    days.join(''),
    `${from}-${toDay ? `${toDay} ` : ''}${to}`,
    holidays,
    ...seasons.map((season) =>
      typeof season === 'string' ? season : `${season.from}/${season.to}`,
    ),
  ]
    .filter(Boolean)
    .join(' ');
}
