import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { readPermitPdf } from '../../src/importers/permit/read-permit-pdf';
import { samplePermitPdf } from '../../src/papers/sample-permit';

function pdfOf(pages: string[], options = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (const text of pages) pdf.addPage().text(text);
  pdf.end();
  return buffer(pdf);
}
const read = async (...pages: string[]) => readPermitPdf(await pdfOf(pages));

it('reads back the sample permit, wrapped values included', async () => {
  const cover = {
    number: '20270001234_B_01',
    authority: 'Landratsamt Übungsland',
    haulier: 'Muster Schwerlast GmbH',
    validFrom: '2027-01-06',
    validTo: '2027-03-31',
    startAddress: 'Werkstraße 1, Altdorf',
    endAddress: 'Hafen 2, Neustadt',
    loadDescription: 'Transformator mit Zubehör, '.repeat(6) + 'unteilbar',
  };
  const axles = Array.from({ length: 20 }, (_, index) => ({
    index,
    loadT: 7.5,
    spacingToNextM: index < 19 ? 1.36 : null,
  }));
  const vehicle = { lengthM: 32.5, widthM: 3.5, heightM: 4.35, totalWeightT: 150, axles };
  const pdf = await samplePermitPdf({
    cover,
    parts: [{ label: '1', loaded: true, vehicle, roads: [] }],
    conditions: [{ text: 'Halt' }],
  });
  const result = await readPermitPdf(pdf);
  expect(result).toMatchObject({ cover, vehicle, hasText: true });
  expect(result.unchecked).toHaveLength(13);
  expect(result.unchecked).toEqual(expect.arrayContaining(['cover.validTo', 'vehicle.axles']));
});

it('converts units, and joins axles listed over several rows', async () => {
  const { vehicle } = await read(
    'Länge: 25.000 mm Breite [cm] 300 Masse: 30.000 kg\n' +
      'Achslast [t] 8,0 10,0\nAchsabstand [m] 3,5 6\nAchslast [t] 12\n',
  );
  expect(vehicle).toEqual({
    lengthM: 25,
    widthM: 3,
    totalWeightT: 30,
    axles: [
      { index: 0, loadT: 8, spacingToNextM: 3.5 },
      { index: 1, loadT: 10, spacingToNextM: 6 },
      { index: 2, loadT: 12, spacingToNextM: null },
    ],
  });
});

it('leaves out what is stated twice over, without a unit, or does not add up', async () => {
  const result = await read(
    'Start: Werk\nHöhe: 4,00 m\nBreite: 3,00\nMasse: 40 t\nAchslast [t] 10 10\nFirma:\nDatum: 6.1.2027',
    'Start: Hafen\nHöhe: 4,45 m\nDurchfahrtsbreite: 3,2 m',
  );
  expect([result.cover, result.vehicle]).toEqual([{}, { totalWeightT: 40 }]);
});

it('reads to the end of 150 pages', async () => {
  const pages = Array.from({ length: 149 }, () => 'Auflage\n'.repeat(30));
  const { cover } = await read(...pages, 'gültig vom 6.1.27 bis einschließlich 05.02.2027');
  expect(cover).toEqual({ validFrom: '2027-01-06', validTo: '2027-02-05' });
});

it('says when a scan has no text', async () => {
  expect(await read('', '')).toEqual({ cover: {}, vehicle: {}, unchecked: [], hasText: false });
});

it('refuses a broken or locked file', async () => {
  const cutOff = (await pdfOf(['Firma: A'])).subarray(0, 300);
  await expect(readPermitPdf(cutOff)).rejects.toMatchObject({ code: 'brokenPdf' });
  const withoutEnd = (await pdfOf(['Firma: A'])).subarray(0, -20);
  await expect(readPermitPdf(withoutEnd)).rejects.toMatchObject({ code: 'brokenPdf' });
  const locked = await pdfOf(['Firma: A'], { userPassword: 'secret' });
  await expect(readPermitPdf(locked)).rejects.toMatchObject({ code: 'encryptedPdf' });
});
