import { asTask } from './refusal';
import { readConditionTable } from './table/read-condition-table';

export default asTask(({ bytes, encoding }: { bytes: Uint8Array; encoding: string }) =>
  readConditionTable(Buffer.from(bytes), encoding),
);
