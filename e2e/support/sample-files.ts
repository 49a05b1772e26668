import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** A PDF with a full page of text on each of its pages, as a file chooser takes it. */
export async function pdfFile(name: string, pageCount: number) {
  const pdf = new PdfDocument({ size: 'A4', autoFirstPage: false });
  for (let page = 1; page <= pageCount; page++) {
    pdf.addPage().fontSize(20).text(`Blatt ${page}`).fontSize(10);
    for (let line = 1; line <= 45; line++) {
      pdf.text(
        `${page}.${line} Das Bauwerk ist im Alleingang und mit höchstens 5 km/h zu befahren.`,
      );
    }
  }
  pdf.end();
  return { name, mimeType: 'application/pdf', buffer: await buffer(pdf) };
}
