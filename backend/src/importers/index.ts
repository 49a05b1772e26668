import { tasksOf } from '../workers/tasks';
import type * as conditionTable from './condition-table.task';
import type * as permitPdf from './permit-pdf.task';
import type * as register from './register.task';
import type * as routeFile from './route-file.task';
import type * as wholePdf from './whole-pdf.task';

/** @returns a `RouteFile` as JSON */
export const importRouteFile = (bytes: Uint8Array) =>
  tasksOf<typeof routeFile>('importers/route-file.task', 'slow')('read', bytes);

export const importConditionTable = (bytes: Uint8Array, encoding: string) =>
  tasksOf<typeof conditionTable>('importers/condition-table.task', 'slow')('read', {
    bytes,
    encoding,
  });

export const importRegister = (input: Parameters<typeof register.read>[0]) =>
  tasksOf<typeof register>('importers/register.task', 'slow')('read', input);

export const importPermitPdf = (...call: Parameters<typeof permitPdf.read>) =>
  tasksOf<typeof permitPdf>('importers/permit-pdf.task', 'slow')('read', ...call);

/** Refuses a PDF that is damaged or locked. */
export const openWholePdf = (bytes: Uint8Array) =>
  tasksOf<typeof wholePdf>('importers/whole-pdf.task', 'slow')('read', bytes);
