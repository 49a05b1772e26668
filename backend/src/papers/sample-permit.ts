import type { Condition, CoverSheet, RouteSection, VehicleProfile } from '@otn/domain';
import { Paper } from './paper';

interface SamplePermit {
  cover: CoverSheet;
  vehicle: VehicleProfile;
  conditions: readonly Pick<Condition, 'text' | 'general'>[];
  roads: readonly Pick<RouteSection, 'name'>[];
}

const NOTICE = 'MUSTER – kein amtlicher Bescheid / SAMPLE – not an official permit';

const decimal = (value: number) => value.toFixed(2).replace('.', ',');
const day = (iso: string | null) => iso?.split('-').reverse().join('.') ?? '';

/** An invented permit, labelled as VEMAGS labels its own. The conditions begin on page 2. */
export function samplePermitPdf({ cover, vehicle, conditions, roads }: SamplePermit) {
  const paper = new Paper(`Muster ${cover.number}`, (page, of) => `${NOTICE} · ${page} / ${of}`);
  paper.title(NOTICE, 'Erlaubnis für Großraum- und Schwerverkehr');
  paper.facts([
    ['Bescheidversion:', cover.number],
    ['Behörde:', cover.authority],
    ['Firma:', cover.haulier],
    ['Geltungszeitraum:', `vom ${day(cover.validFrom)} bis ${day(cover.validTo)}`],
    ['Ladung:', cover.loadDescription],
  ]);

  paper.heading('Fahrzeugkombination');
  paper.facts([
    ['Länge:', `${decimal(vehicle.lengthM)} m`],
    ['Breite:', `${decimal(vehicle.widthM)} m`],
    ['Höhe:', `${decimal(vehicle.heightM)} m`],
    ['Masse:', `${decimal(vehicle.totalWeightT)} t`],
    ['Achslast [t]', vehicle.axles.map(({ loadT }) => decimal(loadT)).join('   ')],
    [
      'Achsabstand [m]',
      vehicle.axles.flatMap(({ spacingToNextM: m }) => (m ? decimal(m) : [])).join('   '),
    ],
  ]);

  paper.heading('Fahrtwegteil: 1 - Lastfahrt');
  paper.facts([
    ['Start:', cover.startAddress],
    ['Fahrtweg:', roads.flatMap(({ name }) => name || []).join(' - ')],
    ['Ziel:', cover.endAddress],
  ]);

  paper.pdf.addPage();
  let number = 0;
  for (const [heading, general] of [
    ['Allgemeine Auflagen', true],
    ['Fahrauflagen', false],
  ] as const) {
    const texts = conditions.filter((condition) => !!condition.general === general);
    if (texts.length > 0) paper.heading(heading);
    for (const { text } of texts) paper.paragraph(`${++number}. ${text}`);
  }
  return paper.finish();
}
