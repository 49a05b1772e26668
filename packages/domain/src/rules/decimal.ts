/**
 * A typed number, with a decimal point or comma, or NaN. "1.250" is 1.25: these are metres and
 * tonnes of a vehicle, which nobody writes with a thousands separator.
 */
export function parseDecimal(typed: string): number {
  const text = typed.trim().replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}
