import { readFileSync } from 'node:fs';
import {
  conditionSchema,
  latSchema,
  lonSchema,
  routeGuidanceSchema,
  routePointSchema,
} from '@otn/domain';
import type { Fix } from '@otn/guidance';
import { DOMParser, type Element } from '@xmldom/xmldom';
import * as z from 'zod';

/** Its message starts with the file, and the line where there is one. */
export class InputError extends Error {}

const bundleSchema = routeGuidanceSchema.partial().extend({
  routePoints: z
    .array(routePointSchema)
    .min(2)
    .transform((points) => points.sort((a, b) => a.seq - b.seq))
    .refine(
      (points) => points.every((point, i) => point.chainageM >= (points[i - 1]?.chainageM ?? 0)),
      'chainageM must not fall along the route',
    ),
  conditions: z.array(conditionSchema.extend({ id: z.string() })),
  vehicleProfile: z.object({ lengthM: z.number().optional() }).nullish(),
});

/** JSON writes a receiver's NaN as null. The engine passes over such a fix. */
const orNaN = (schema: z.ZodNumber) => schema.nullable().transform((value) => value ?? NaN);

const fixSchema = z.object({
  t: orNaN(z.number().refine((t) => t < 1e9 || t > 1e10, 'expected milliseconds, not seconds')),
  lat: orNaN(latSchema),
  lon: orNaN(lonSchema),
  accuracyM: z.number().nullish(),
  speedMps: z.number().nullish(),
  headingDeg: z.number().nullish(),
});

const commandSchema = z.object({
  t: z.number(),
  command: z.enum(['reopen', 'pause', 'resume', 'joinHere', 'end']),
});

const readLine = (json: { command?: unknown } | null) =>
  (json?.command === undefined ? fixSchema : commandSchema).parse(json);

function at<Value>(where: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const field = issue?.path.length ? `${z.core.toDotPath(issue.path)}: ` : '';
    throw new InputError(`${where}: ${field}${(issue ?? (error as Error)).message}`);
  }
}

const readText = (file: string) => at(file, () => new TextDecoder().decode(readFileSync(file)));

export function readBundle(file: string) {
  const text = readText(file);
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const { message } = error as Error;
    const position = /position (\d+)/.exec(message)?.[1];
    const line = position ? `:${text.slice(0, Number(position)).split('\n').length}` : '';
    throw new InputError(`${file}${line}: ${message.replace(/\s+/g, ' ')}`);
  }
  return at(file, () => bundleSchema.parse(json));
}

export function readTrack(file: string) {
  const text = readText(file);
  const fixes = text.trimStart().startsWith('<') ? readGpx(file, text) : readLines(file, text);
  if (fixes.length === 0) throw new InputError(`${file}: it holds no fixes`);
  return fixes;
}

const readLines = (file: string, text: string) =>
  text
    .split(/\r\n?|\n/)
    .flatMap((line, i) =>
      line.trim() ? [at(`${file}:${i + 1}`, () => readLine(JSON.parse(line)))] : [],
    );

function readGpx(file: string, text: string): Fix[] {
  let failure: InputError | undefined;
  const parser = new DOMParser({
    onError(level, message, context: { locator?: { lineNumber?: number } }) {
      if (level === 'warning') return;
      failure ??= new InputError(`${file}:${context.locator?.lineNumber ?? 1}: ${message}`);
      throw failure;
    },
  });
  let points: Element[];
  try {
    // Blank lines may not precede the declaration, but they count for the line numbers.
    const xml = text.replace(/<\?xml[^>]*\?>/, '');
    points = [...parser.parseFromString(xml, 'text/xml').getElementsByTagNameNS('*', 'trkpt')];
  } catch (error) {
    throw failure ?? error;
  }
  return points.map((point) => at(`${file}:${point.lineNumber}`, () => readTrackPoint(point)));
}

/** Loggers put speed and course into GPX 1.0's own elements or into extensions of theirs. */
function readTrackPoint(point: Element): Fix {
  const textOf = (...names: string[]) =>
    names.map((name) => point.getElementsByTagNameNS('*', name)[0]?.textContent).find(Boolean);
  const numberOf = (text?: string | null) => (text?.trim() ? Number(text) : undefined);
  const time = textOf('time')?.trim() ?? '';
  if (!z.iso.datetime({ offset: true, local: true }).safeParse(time).success) {
    throw new Error(`time: expected a time such as 2027-01-11T22:00:00Z, received "${time}"`);
  }
  return fixSchema.parse({
    // GPX times are UTC, whether they say so or not.
    t: Date.parse(/Z$|[+-]\d\d:\d\d$/.test(time) ? time : `${time}Z`),
    lat: numberOf(point.getAttribute('lat')),
    lon: numberOf(point.getAttribute('lon')),
    accuracyM: numberOf(textOf('accuracy', 'hAcc')),
    speedMps: numberOf(textOf('speed')),
    headingDeg: numberOf(textOf('course', 'bearing')),
  });
}
