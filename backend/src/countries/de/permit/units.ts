import { parseDecimal } from '@otn/domain';

const PER_UNIT: Record<string, number> = { m: 1, cm: 100, mm: 1000, t: 1, to: 1, kg: 1000 };
export const UNIT = '(mm|cm|m|kg|to|t)';

/** Kilograms and millimetres are whole, so three digits after a mark are thousands. */
export function valueOf(number: string, unit: string | undefined) {
  const perUnit = PER_UNIT[unit ?? ''] ?? NaN;
  return parseDecimal(perUnit === 1000 ? number.replace(/[.,](?=\d{3})/g, '') : number) / perUnit;
}

/** "64 000 kg" and "3,5 Meter" as they are mostly written. */
export const withPlainUnits = (text: string) =>
  text
    .replace(/(?<=\d) (?=\d{3} ?(?:kg|mm)\b)/g, '')
    .replace(/(?<=\d ?)Metern?\b/g, 'm')
    .replace(/(?<=\d ?)Tonnen\b/g, 't');
