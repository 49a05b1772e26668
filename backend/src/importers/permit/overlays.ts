/** What a page shows besides its own text: filled-in fields, notes and pictures. */
import type { PageBox } from '@otn/domain';
import type { PageText } from '@otn/domain/pages';
import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Overlay } from '../../countries/stated-permit.types';

export const PICTURES: number[] = [OPS.paintImageXObject, OPS.paintImageMaskXObject];
/** Of a page's height and width. A coat of arms, a stamp or a signature is smaller. */
const LARGE = { height: 0.12, width: 0.4 };
/** More pieces of text than this on a picture make it a letterhead, or a scan that has its text. */
const CAPTIONS = 3;
/** In type sizes. */
const FIELD = { leading: 1.15, letter: 0.5 };
const FIELD_POINTS = 10;

interface Annotation {
  subtype: string;
  rect: [left: number, bottom: number, right: number, top: number];
  hidden?: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  /** The lines as they are drawn. */
  textContent?: string[];
  contentsObj?: { str: string };
  defaultAppearanceData?: { fontSize: number };
}

/** The box around a rectangle that `matrix` takes to the page as a viewer shows it. */
function boxOf(page: PDFPageProxy, [x1, y1, x2, y2]: number[], matrix: number[]): PageBox {
  const { width, height } = page.getViewport({ scale: 1 });
  const shown = (...point: unknown[]) => Util.transform(matrix, [1, 0, 0, 1, ...point]);
  const [from, to] = [shown(x1, y1), shown(x2, y2)];
  return {
    page: page.pageNumber,
    x: Math.min(from[4], to[4]) / width,
    y: Math.min(from[5], to[5]) / height,
    width: Math.abs(to[4] - from[4]) / width,
    height: Math.abs(to[5] - from[5]) / height,
  };
}

/** A field's value as text of the page, where it stands beside its label. */
function itemsOf({ rect, fieldValue, textContent, defaultAppearanceData }: Annotation) {
  const [left, bottom, right, top] = rect;
  const size = defaultAppearanceData?.fontSize || Math.min(FIELD_POINTS, top - bottom);
  const lines = textContent ?? String(fieldValue ?? '').split(/\r\n?|\n/);
  const first =
    lines.length > 1 || top - bottom > 3 * size ? top - size : (top + bottom - 0.7 * size) / 2;
  return lines.map((str, index) => ({
    str,
    width: Math.min(right - left, str.length * FIELD.letter * size),
    transform: [size, 0, 0, size, left, first - index * FIELD.leading * size],
  }));
}

export async function annotationsOf(page: PDFPageProxy) {
  const all = ((await page.getAnnotations()) as Annotation[]).filter(({ hidden }) => !hidden);
  const { transform } = page.getViewport({ scale: 1 });
  return {
    fields: all
      .filter(({ fieldType }) => fieldType === 'Tx' || fieldType === 'Ch')
      .flatMap(itemsOf),
    notes: all.flatMap(({ subtype, contentsObj, rect }): Overlay[] => {
      const text = contentsObj?.str.replace(/[\s\p{Cc}]+/gu, ' ').trim();
      const isNote = text && !['Widget', 'Link', 'Popup', 'FileAttachment'].includes(subtype);
      return isNote ? [{ text, box: boxOf(page, rect, transform) }] : [];
    }),
  };
}

/** The large pictures between a page's text, in which a table or an order may stand. */
export async function picturesOn(page: PDFPageProxy, { items, viewport }: PageText) {
  const spots = items
    .filter(({ str }) => str.trim())
    .map(({ transform }) =>
      boxOf(page, [0, 0, 0, 0], Util.transform(viewport.transform, transform)),
    );
  // Finding pictures reads a page a second time, which only one with room for any is worth.
  const heights = [0, ...spots.map(({ y }) => y).sort((a, b) => a - b), 1];
  if (heights.every((y, at) => !at || y - heights[at - 1]! < LARGE.height)) return [];

  const { fnArray, argsArray } = await page.getOperatorList();
  const saved: number[][] = [];
  const boxes: PageBox[] = [];
  let matrix = viewport.transform;
  fnArray.forEach((step, at) => {
    const args = argsArray[at];
    if (step === OPS.save || step === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (step === OPS.restore || step === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    if (step === OPS.transform) matrix = Util.transform(matrix, args);
    if (step === OPS.paintFormXObjectBegin && args[0]) matrix = Util.transform(matrix, args[0]);
    if (PICTURES.includes(step)) boxes.push(boxOf(page, [0, 0, 1, 1], matrix));
  });
  const textsOn = ({ x, y, width, height }: PageBox) =>
    spots.filter((spot) => spot.x > x && spot.x < x + width && spot.y > y && spot.y < y + height);
  return boxes
    .filter((box) => box.height >= LARGE.height && box.width >= LARGE.width)
    .filter((box) => textsOn(box).length <= CAPTIONS)
    .map((box): Overlay => ({ box }));
}
