import { buffer } from 'node:stream/consumers';
import { createCanvas } from '@napi-rs/canvas';
import PDFDocument from 'pdfkit';
import { withPdf } from '../../src/importers/permit/open-pdf';

const DOTS_PER_POINT = 200 / 72;

/** A PDF as a scanner gives it back: pictures at 200 dpi, turned by some degrees. */
export const scanOf = (bytes: Uint8Array, degrees: number) =>
  withPdf(bytes, async (pdf) => {
    const scan = new PDFDocument({ autoFirstPage: false });
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const rotation = 90 * Math.round(degrees / 90);
      const viewport = page.getViewport({ scale: DOTS_PER_POINT, rotation });
      const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas: canvas as never, viewport }).promise;
      const [width, height] = [viewport.width / DOTS_PER_POINT, viewport.height / DOTS_PER_POINT];
      scan
        .addPage({ size: [width, height] })
        .rotate(degrees - rotation, { origin: [width / 2, height / 2] });
      scan.image(await canvas.encode('jpeg', 70), 0, 0, { width, height });
    }
    scan.end();
    return buffer(scan);
  });
