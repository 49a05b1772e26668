import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import type { PageText } from '@otn/domain/pages';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createWorker, OEM, PSM, type Page } from 'tesseract.js';

/** Along a page's longer side: 250 dots an inch on A4. */
const PIXELS = 2920;
/** Of 100. Text that lies on its side or head is recognised far worse than this. */
const UPRIGHT_CONFIDENCE = 60;
/** What a table's rules and specks of dust are taken for. */
const NOISE = /^[|¦_—~[\]‘'"„]+$/;

/** The words as pdf.js would give them, in a space where y grows downwards. */
const itemsOf = ({ blocks }: Page, scale: number): PageText['items'] =>
  (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .flatMap(({ words, baseline, rowAttributes }) => {
      const size = rowAttributes.rowHeight / scale;
      const y = (baseline.y0 + baseline.y1) / 2 / scale;
      return words
        .filter(({ text }) => !NOISE.test(text))
        .map(({ text, bbox }) => ({
          str: text.replace(/^\||\|$/g, ''),
          width: (bbox.x1 - bbox.x0) / scale,
          transform: [size, 0, 0, size, bbox.x0 / scale, y],
        }));
    });

/** Recognises pages in this process. The model is read from its package, and nothing is fetched. */
export async function startOcr(model: string) {
  const folder = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${model}`));
  const worker = await createWorker(model, OEM.LSTM_ONLY, {
    langPath: join(folder, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Each failure also rejects its own call. Without a handler it would end the thread.
    errorHandler: () => undefined,
  });
  // As one block, a table's rows stay lines.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, user_defined_dpi: '250' });
  /** A stack of paper goes through the scanner one way round, so the last page's way is tried first. */
  let lastTurn = 0;

  async function recognise(page: PDFPageProxy, turn: number) {
    const rotation = page.rotate + turn;
    const upright = page.getViewport({ scale: 1, rotation });
    const scale = PIXELS / Math.max(upright.width, upright.height);
    const viewport = page.getViewport({ scale, rotation });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas: canvas as never, viewport }).promise;
    const { data } = await worker.recognize(
      await canvas.encode('png'),
      { rotateAuto: true },
      { blocks: true, text: false },
    );

    // From the picture back to the page as a viewer shows it.
    const shown = page.getViewport({ scale: 1 });
    const toShown = (x: number, y: number): number[] =>
      shown.convertToViewportPoint(...(upright.convertToPdfPoint(x, y) as [number, number]));
    const origin = toShown(0, 0);
    const step = (x: number, y: number) =>
      toShown(x, y).map((value, axis) => value - origin[axis]!);
    const transform = [...step(1, 0), ...step(0, 1), ...origin];
    const text: PageText = {
      items: itemsOf(data, scale),
      viewport: { width: shown.width, height: shown.height, transform },
      scanned: true,
    };
    return { text, turn, confidence: data.confidence };
  }

  return {
    async read(page: PDFPageProxy): Promise<PageText> {
      let best = await recognise(page, lastTurn);
      for (const turn of [0, 90, 270, 180].filter((each) => each !== lastTurn)) {
        if (best.confidence >= UPRIGHT_CONFIDENCE || best.text.items.length === 0) break;
        const other = await recognise(page, turn);
        if (other.confidence > best.confidence) best = other;
      }
      lastTurn = best.turn;
      return best.text;
    },
    stop: () => worker.terminate(),
  };
}
