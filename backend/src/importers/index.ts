import { ApiError } from '../errors';
import { runTask } from '../workers/pool';
import type conditionTable from './condition-table.task';
import type permitPdf from './permit-pdf.task';
import type { Outcome } from './refusal';
import type routeFile from './route-file.task';

function valueOf<Value>(outcome: Outcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  const { code, message } = outcome.refusal;
  throw new ApiError(code === 'tooLarge' ? 413 : 422, code, message);
}

/** @returns a `RouteFile` as JSON text */
export const importRouteFile = (bytes: Uint8Array) =>
  runTask<typeof routeFile>('importers/route-file.task', bytes).then(valueOf);

export const importConditionTable = (bytes: Uint8Array, encoding: string) =>
  runTask<typeof conditionTable>('importers/condition-table.task', { bytes, encoding }).then(
    valueOf,
  );

export const importPermitPdf = (bytes: Uint8Array) =>
  runTask<typeof permitPdf>('importers/permit-pdf.task', bytes).then(valueOf);
