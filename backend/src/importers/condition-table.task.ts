import { readConditionTable } from './table/read-condition-table';

export const read = ({ bytes, encoding }: { bytes: Uint8Array; encoding: string }) =>
  readConditionTable(Buffer.from(bytes), encoding);
