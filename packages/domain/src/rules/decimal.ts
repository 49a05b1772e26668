const UNIT_SPELLINGS = { m: /\s*[mм]\.?$/iu, t: /\s*(to?|т)\.?$/iu };

/**
 * A typed number, with a decimal point or comma, or NaN. "1.250" is 1.25: these are metres and
 * tonnes of a vehicle, which nobody writes with a thousands separator.
 * @param unit the one that may follow the number
 */
export function parseDecimal(typed: string, unit?: keyof typeof UNIT_SPELLINGS): number {
  const text = typed.trim().replace(',', '.');
  const number = unit ? text.replace(UNIT_SPELLINGS[unit], '') : text;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : NaN;
}
