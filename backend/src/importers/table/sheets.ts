import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { isZip } from '../archive';
import { Refusal } from '../refusal';
import { separatedSheets } from './separated';
import type { Sheet } from './sheet';
import { workbookSheets } from './workbook';

const XLS_SIGNATURE = 'd0cf11e0';

/**
 * Each way to read a file as a grid: a workbook's sheets, or text cut at each usual separator.
 * @param codePage for text that is not Unicode
 */
export async function sheetsOf(bytes: Buffer, codePage: string): Promise<Sheet[]> {
  if (isZip(bytes)) return workbookSheets(bytes);
  if (bytes.toString('hex', 0, 4) === XLS_SIGNATURE) throw new Refusal('saveAsXlsx');
  const text = decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : codePage });
  if (text.includes('\0') || text.startsWith('%PDF')) throw new Refusal('unknownFormat');
  if (text.startsWith('<?xml')) throw new Refusal('saveAsXlsx');
  return separatedSheets(text);
}
