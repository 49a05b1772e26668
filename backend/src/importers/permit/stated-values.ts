import {
  AXLE_SUM_TOLERANCE_T,
  coverSheetSchema,
  dimensionsSchema,
  draftVehicleSchema,
  parseDay,
  parseDecimal,
  type CoverSheet,
  type DraftVehicle,
} from '@otn/domain';

const COVER_LABELS = {
  number: 'Bescheidversion|Bescheid-?(?:nummer|Nr\\.)|Permit (?:number|no\\.)',
  authority: '(?:Genehmigungs|Erlaubnis)?behörde|Authority',
  haulier: 'Firma|Haulier',
  startAddress: 'Start|Abgangsort',
  endAddress: 'Ziel|Empfangsort|Destination',
  loadDescription: 'Ladung|Load',
};
const METRES = { m: 1, cm: 100, mm: 1000 };
const TONNES = { t: 1, kg: 1000 };
const MEASURES = {
  lengthM: ['(?:Gesamt)?länge|Length', METRES],
  widthM: ['(?:Gesamt)?breite|Width', METRES],
  heightM: ['(?:Gesamt)?höhe|Height', METRES],
  totalWeightT: ['(?:Gesamt)?masse|Gesamtgewicht|Total weight', TONNES],
} as const;

const DAY = String.raw`(\d\d?\. ?\d\d?\. ?\d{2,4}|\d{4}-\d\d-\d\d)`;
const VALID = '(?:Geltungs(?:zeitraum|dauer)|gültig(?:keit)?|für die Zeit|valid)';
const UNTIL = '(?:bis|to|until|–|-)(?: einschließlich| zum)?';
const PERIOD = new RegExp(
  String.raw`${VALID}:?\s*(?:vo[mn]|ab|from)?:?\s*${DAY}\s*${VALID}?\s*${UNTIL}:?\s*${DAY}`,
  'gi',
);

/** The value that every mention agrees on. An empty run and a loaded run, say, do not. */
const agreed = <Value>(values: Value[]) => (new Set(values).size === 1 ? values[0] : undefined);

const withoutGaps = <Values extends object>(values: Values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Values>;

export function statedCover(text: string): Partial<CoverSheet> {
  const labelled = Object.entries(COVER_LABELS).map(([field, label]) => {
    const mentions = text.matchAll(new RegExp(`(?:^|\t)(?:${label}) ?:[ \t]*([^\t\n]+)`, 'gim'));
    const values = [...mentions].map(([, value]) => value!.trim());
    // What ends in a colon is the next label, after a field that was left empty.
    const value = agreed(values.filter((value) => !value.endsWith(':')));
    return [field, coverSheetSchema.shape[field as keyof CoverSheet].safeParse(value).data];
  });
  const periods = [...text.matchAll(PERIOD)];
  return withoutGaps({
    ...Object.fromEntries(labelled),
    validFrom: agreed(periods.map(([, from]) => parseDay(from!))),
    validTo: agreed(periods.map(([, , to]) => parseDay(to!))),
  });
}

/** The numbers after each mention of a label, which needs a unit: "Höhe: 4,30 m", "Höhe [m] 4,30". */
function measures(text: string, label: string, units: Record<string, number>): number[][] {
  const unit = `(${Object.keys(units).join('|')})`;
  const mention = new RegExp(
    String.raw`(?<!\p{L})(?:${label}) ?(?:[[(]${unit}[\])]:?|:)[ \t]*(\d[\d.,;/ \t]*)(?:${unit}\b)?`,
    'giu',
  );
  return [...text.matchAll(mention)].map(([, before, numbers, after]) => {
    const perUnit = units[(before ?? after ?? '').toLowerCase()] ?? NaN;
    return numbers!.match(/\d+(?:[.,]\d+)*/g)!.map((number) => {
      // Kilograms and millimetres are whole, so three digits after a mark are thousands.
      const plain = perUnit === 1000 ? number.replace(/[.,](?=\d{3})/g, '') : number;
      return parseDecimal(plain) / perUnit;
    });
  });
}

/** Only axles that add up to the total weight. A long vehicle's list runs over several rows. */
function statedAxles(text: string, totalWeightT: number): DraftVehicle['axles'] {
  const loadRows = measures(text, 'Achslast(?:en)?|Axle loads?', TONNES);
  const spacingRows = measures(text, 'Achsabst(?:and|ände)|Axle spacings?', METRES);
  let sumT = 0;
  const rowCount =
    1 +
    loadRows.findIndex((row) => {
      sumT += row.reduce((sum, loadT) => sum + loadT, 0);
      return Math.abs(sumT - totalWeightT) <= AXLE_SUM_TOLERANCE_T;
    });
  const loads = loadRows.slice(0, rowCount).flat();
  const spacings = spacingRows.slice(0, rowCount).flat();
  const axles = loads.map((loadT, index) => ({
    index,
    loadT,
    spacingToNextM: (spacings.length === loads.length - 1 && spacings[index]) || null,
  }));
  return draftVehicleSchema.shape.axles.safeParse(axles).data ?? [];
}

export function statedVehicle(text: string): Partial<DraftVehicle> {
  const dimensions = Object.entries(MEASURES).map(([field, [label, units]]) => {
    const value = agreed(measures(text, label, units).flat());
    return [field, dimensionsSchema.shape[field as keyof typeof MEASURES].safeParse(value).data];
  });
  const vehicle: Partial<DraftVehicle> = withoutGaps(Object.fromEntries(dimensions));
  const axles = statedAxles(text, vehicle.totalWeightT ?? NaN);
  return axles.length > 0 ? { ...vehicle, axles } : vehicle;
}
