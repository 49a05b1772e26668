import { germany } from '../countries/de';
import { openRoads } from '../geo/roads';
import { readRegister } from './table/read-register';

export const read = (input: { bytes: Uint8Array; encoding: string; roadsFile: string }) =>
  readRegister(Buffer.from(input.bytes), input.encoding, germany, openRoads(input.roadsFile));
