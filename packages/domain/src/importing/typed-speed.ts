import { parseDecimal } from '../rules/decimal';

/** Kilometres per hour as people type them, such as "5", "7,5 km/h" or "Tempo 30", or NaN. */
export const parseSpeed = (typed: string): number =>
  parseDecimal(typed.replace(/^\s*(tempo|max\.?)|(km\s*\/?\s*(h|std\.?)|kph)\s*$/gi, ''));
