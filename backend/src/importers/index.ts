import type { ReadingProgress } from '@otn/domain';
import { ApiError } from '../errors';
import { runTask } from '../workers/pool';
import type conditionTable from './condition-table.task';
import type permitPdf from './permit-pdf.task';
import type { Outcome } from './refusal';
import type register from './register.task';
import type routeFile from './route-file.task';
import type wholePdf from './whole-pdf.task';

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

export const importRegister = (input: Parameters<typeof register>[0]) =>
  runTask<typeof register>('importers/register.task', input).then(valueOf);

export const importPermitPdf = (
  input: Parameters<typeof permitPdf>[0],
  report: (progress: ReadingProgress) => void,
) => runTask<typeof permitPdf>('importers/permit-pdf.task', input, report).then(valueOf);

/** Refuses a PDF that is damaged or locked. */
export const openWholePdf = (bytes: Uint8Array) =>
  runTask<typeof wholePdf>('importers/whole-pdf.task', bytes).then(valueOf);
