import { layOut, type PageText } from '@otn/domain/pages';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Overlay, PermitFile } from '../../countries/stated-permit.types';
import { Refusal } from '../refusal';
import type { startOcr } from './ocr';
import { refuse, withPdf } from './open-pdf';
import { annotationsOf, PICTURES, picturesOn } from './overlays';

const MAX_PAGES = 2000;
/** Each takes a few seconds. */
const MAX_SCANNED_PAGES = 200;
const MAX_ATTACHMENT_BYTES = 20 * 2 ** 20;
/** A scan may carry this many characters of real text, stamped on by a fax or an archive. */
const STAMP_CHARS = 120;
/** Type that was turned into outlines takes more drawing steps than any ruled form. */
const OUTLINE_STEPS = 500;

async function isScan(page: PDFPageProxy, { items }: PageText) {
  if (items.reduce((sum, { str }) => sum + str.length, 0) > STAMP_CHARS) return false;
  const { fnArray } = await page.getOperatorList();
  return fnArray.length > OUTLINE_STEPS || fnArray.some((step) => PICTURES.includes(step));
}

/**
 * A PDF's lines, notes and attachments. Pages that are pictures are read by OCR.
 * @param ocrModel a package under `@tesseract.js-data`
 */
export const readPermitFile = (
  bytes: Uint8Array,
  ocrModel: string,
  onPage: (step: 'pages' | 'scan', done: number, of: number) => void,
) =>
  withPdf(bytes, async (pdf): Promise<PermitFile> => {
    if (pdf.numPages > MAX_PAGES) throw new Refusal('tooLarge', `${MAX_PAGES} pages`);
    const pages: PageText[] = [];
    const scans: PDFPageProxy[] = [];
    const overlays: Overlay[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number).catch(refuse);
      const { items } = await page.getTextContent().catch(refuse);
      const text = {
        items: items.filter((item) => 'str' in item),
        viewport: page.getViewport({ scale: 1 }),
      };
      const { fields, notes } = await annotationsOf(page).catch(refuse);
      if (await isScan(page, text)) scans.push(page);
      else overlays.push(...(await picturesOn(page, text)));
      overlays.push(...notes);
      if (scans.length > MAX_SCANNED_PAGES)
        throw new Refusal('tooLarge', `${MAX_SCANNED_PAGES} scanned pages`);
      page.cleanup();
      onPage('pages', pages.push({ ...text, items: [...text.items, ...fields] }), pdf.numPages);
    }

    let ocr: Awaited<ReturnType<typeof startOcr>> | undefined;
    try {
      for (const [done, page] of scans.entries()) {
        onPage('scan', done, scans.length);
        ocr ??= await (await import('./ocr')).startOcr(ocrModel);
        pages[page.pageNumber - 1] = await ocr.read(page);
        page.cleanup();
      }
    } finally {
      await ocr?.stop();
    }

    const attached: Record<string, { content: Uint8Array }> = (await pdf.getAttachments()) ?? {};
    const attachments = Object.values(attached).map(({ content }) => content);
    return {
      lines: layOut(pages),
      overlays,
      attachments: attachments.filter((each) => each?.length <= MAX_ATTACHMENT_BYTES),
    };
  });
