import type { Condition, LatLon } from '@otn/domain';
import type { Labels } from './labels';

/** Numbers and times for a paper. Times are in the permit's zone, whoever prints it and where. */
export function formatsFor(labels: Labels, timeZone: string) {
  const numbers = new Intl.NumberFormat(labels.locale, { maximumFractionDigits: 2 });
  const date = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  const days = new Intl.DateTimeFormat(labels.locale, { ...date, timeZone: 'UTC' });
  const times = new Intl.DateTimeFormat(labels.locale, {
    ...date,
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZone,
  });
  const metres = (value: number | null) =>
    value === null ? '' : `${numbers.format(Math.round(value))}\u00A0m`;
  return {
    metres,
    number: (value: number) => numbers.format(value),
    day: (day: string | null) => (day ? days.format(new Date(day)) : ''),
    time: (at: string | null) => (at ? times.format(new Date(at)).replace(',', '') : ''),
    position: (at: LatLon | null) => (at ? `${at.lat.toFixed(5)}, ${at.lon.toFixed(5)}` : ''),
    place: ({ general, chainageM, endChainageM }: Condition) =>
      general
        ? labels.general
        : metres(chainageM) + (endChainageM ? `\n–\u00A0${metres(endChainageM)}` : ''),
  };
}
