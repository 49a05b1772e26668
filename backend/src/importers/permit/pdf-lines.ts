import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { Refusal } from '../refusal';

/** Later pages are kept in the document, but not searched for the cover sheet's values. */
const MAX_PAGES = 300;
/** In points: how far a line must be indented to be the rest of a value above it. */
const VALUE_INDENT = 30;
/** A whole PDF has its end marker in this last part. Some writers add a little after it. */
const TAIL_BYTES = 4096;

interface Line {
  x: number;
  y: number;
  height: number;
  items: TextItem[];
}

const xOf = (item: TextItem): number => item.transform[4];
const yOf = (item: TextItem): number => item.transform[5];

/** A tab stands for the wide gap between two columns. */
function textOf({ items, height }: Line) {
  let end = Infinity;
  const parts = items.map((item) => {
    const gap = xOf(item) - end;
    end = xOf(item) + item.width;
    return (gap > 2 * height ? '\t' : gap > 0.15 * height ? ' ' : '') + item.str;
  });
  return parts.join('').normalize('NFKC');
}

/** A page's lines from top to bottom, whatever order a form's labels and values were drawn in. */
function linesOf(items: TextItem[]): string[] {
  const lines: Line[] = [];
  for (const item of items.filter(({ str }) => str.trim()).sort((a, b) => yOf(b) - yOf(a))) {
    const last = lines.at(-1);
    if (last && last.y - yOf(item) < last.height / 2) last.items.push(item);
    else lines.push({ x: 0, y: yOf(item), height: item.height, items: [item] });
  }

  const texts: string[] = [];
  let start: Line | undefined;
  lines.forEach((line, index) => {
    line.x = xOf(line.items.sort((a, b) => xOf(a) - xOf(b))[0]!);
    const text = textOf(line);
    const isWrapped =
      start &&
      line.x > start.x + VALUE_INDENT &&
      lines[index - 1]!.y - line.y < 1.5 * line.height &&
      !text.includes(':');
    texts.push(isWrapped ? `${texts.pop()} ${text}` : text);
    if (!isWrapped) start = line;
  });
  return texts;
}

export async function pdfLines(bytes: Uint8Array): Promise<string[]> {
  // The reader would show what it can salvage of a file that was cut off.
  if (!Buffer.from(bytes.subarray(-TAIL_BYTES)).includes('%%EOF')) throw new Refusal('brokenPdf');
  const task = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    const pages = [];
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES); number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      pages.push(linesOf(items.filter((item) => 'str' in item)));
    }
    return pages.flat();
  } catch (error) {
    throw new Refusal((error as Error).name === 'PasswordException' ? 'encryptedPdf' : 'brokenPdf');
  } finally {
    await task.destroy();
  }
}
