import type { Condition, CoverSheet, PartHead, RouteSection, VehicleProfile } from '@otn/domain';
import { Paper } from './paper';

interface SamplePermit {
  cover: CoverSheet;
  parts: (PartHead & { vehicle: VehicleProfile; roads: readonly Pick<RouteSection, 'name'>[] })[];
  conditions: readonly Pick<Condition, 'text' | 'general'>[];
}

const NOTICE = 'MUSTER – kein amtlicher Bescheid / SAMPLE – not an official permit';

const decimal = (value: number) => value.toFixed(2).replace('.', ',');
const day = (iso: string | null) => iso?.split('-').reverse().join('.') ?? '';

const runOf = (loaded: boolean) => (loaded ? 'Lastfahrt' : 'Leerfahrt');

function writeVehicle(paper: Paper, heading: string, vehicle: VehicleProfile) {
  paper.heading(heading);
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
}

/** An invented permit, labelled as VEMAGS labels its own. The conditions begin a new page. */
export function samplePermitPdf({ cover, parts, conditions }: SamplePermit) {
  const paper = new Paper(`Muster ${cover.number}`, (page, of) => `${NOTICE} · ${page} / ${of}`);
  paper.title(NOTICE, 'Erlaubnis für Großraum- und Schwerverkehr');
  paper.facts([
    ['Bescheidversion:', cover.number],
    ['Behörde:', cover.authority],
    ['Firma:', cover.haulier],
    ['Geltungszeitraum:', `vom ${day(cover.validFrom)} bis ${day(cover.validTo)}`],
    ['Ladung:', cover.loadDescription],
  ]);

  const vehicles = new Map(parts.map(({ loaded, vehicle }) => [loaded, vehicle]));
  for (const loaded of [true, false]) {
    const vehicle = vehicles.get(loaded);
    if (vehicle) writeVehicle(paper, `Fahrzeugkombination - ${runOf(loaded)}`, vehicle);
  }

  for (const { label, loaded, roads } of parts) {
    paper.heading(`Fahrtwegteil: ${label} - ${runOf(loaded)}`);
    paper.facts([
      ['Start:', loaded ? cover.startAddress : ''],
      ['Fahrtweg:', roads.flatMap(({ name }) => name || []).join(' - ')],
      ['Ziel:', loaded ? cover.endAddress : ''],
    ]);
  }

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
