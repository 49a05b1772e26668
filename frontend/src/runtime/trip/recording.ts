import type { ApprovedRoute } from '@otn/domain';
import type { GuidanceEvent, GuidanceInput } from '@otn/guidance';
import { recordingFolder } from '@/data/files/paths';
import { appendBytes, listFiles, readText, removeFile, sizeOf, writeText } from '@/lib/files';
import { logged } from '@/lib/log';

// The last trip's raw fixes and events. They stay on the device unless the driver exports them.

/** Each log keeps its newest pieces: of fixes, some 15 to 20 hours. */
const PIECE_BYTES = 2_000_000;
const PIECES_KEPT = 4;
/** What a kill may lose. */
const WRITE_EVERY_MS = 10_000;
const BUNDLE = 'bundle.json';
const LOGS = ['track', 'events'] as const;
type Log = (typeof LOGS)[number];

let writing: Promise<unknown> = Promise.resolve();

/** One at a time, and never at the cost of the trip. */
const inTurn = (work: () => Promise<unknown>) =>
  (writing = writing.then(work).catch(logged('record the drive')));

/** Oldest first. */
const piecesOf = async (folder: string, log: Log) =>
  (await listFiles(folder)).filter((path) => path.startsWith(`${folder}/${log}-`)).sort();

async function append(folder: string, log: Log, lines: object[]) {
  if (lines.length === 0) return;
  const pieces = await piecesOf(folder, log);
  let path = pieces.at(-1);
  let offset = (path && (await sizeOf(path))) || 0;
  if (!path || offset >= PIECE_BYTES) {
    for (const old of pieces.slice(0, 1 - PIECES_KEPT)) await removeFile(old);
    const number = Number(path?.split('-').at(-1) ?? 0) + 1;
    [path, offset] = [`${folder}/${log}-${String(number).padStart(6, '0')}`, 0];
  }
  const text = lines.map((line) => `${JSON.stringify(line)}\n`).join('');
  await appendBytes(path, offset, new TextEncoder().encode(text).buffer);
}

/** Records one trip in the form that `replay` reads, in place of the trip before. */
export class Recording {
  private readonly folder: string;
  private unwritten: Record<Log, object[]> = { track: [], events: [] };
  private lastFixAt?: number;
  private writtenAtMs = Date.now();

  constructor(tripId: string, route: ApprovedRoute, vehicleLengthM: number) {
    const folder = (this.folder = recordingFolder(tripId));
    inTurn(async () => {
      for (const path of await listFiles(recordingFolder())) {
        if (!path.startsWith(`${folder}/`)) await removeFile(path);
      }
    });
    this.keepRoute(route, vehicleLengthM);
  }

  /** The route's own file may be replaced before the recording is exported. */
  keepRoute(route: ApprovedRoute, lengthM: number) {
    const bundle = () => JSON.stringify({ ...route, vehicleProfile: { lengthM } });
    inTurn(() => writeText(`${this.folder}/${BUNDLE}`, bundle()));
  }

  add(input: GuidanceInput, events: readonly GuidanceEvent[]) {
    const { unwritten } = this;
    if (input.type === 'fixes') {
      // A phone reports each fix twice.
      unwritten.track.push(...input.fixes.filter(({ t }) => t !== this.lastFixAt));
      this.lastFixAt = input.fixes.at(-1)?.t;
    } else if (input.type !== 'tick' && input.type !== 'changeRoute') {
      unwritten.track.push({ t: input.now, command: input.type });
    }
    unwritten.events.push(...events);
    if (events.length === 0 && Math.abs(input.now - this.writtenAtMs) < WRITE_EVERY_MS) return;
    this.writtenAtMs = input.now;
    this.unwritten = { track: [], events: [] };
    for (const log of LOGS) inTurn(() => append(this.folder, log, unwritten[log]));
  }
}

export async function hasRecording(tripId: string) {
  await writing;
  return (await sizeOf(`${recordingFolder(tripId)}/${BUNDLE}`)) !== null;
}

/** Packs a trip's recording into one ZIP file, and gives its path. */
export async function packRecording(tripId: string): Promise<string> {
  const { strToU8, zipSync } = await import('fflate');
  await writing;
  const folder = recordingFolder(tripId);
  const files: Record<string, Uint8Array> = {
    [BUNDLE]: strToU8(await readText(`${folder}/${BUNDLE}`)),
  };
  for (const log of LOGS) {
    const pieces = await Promise.all((await piecesOf(folder, log)).map(readText));
    files[`${log}.jsonl`] = strToU8(pieces.join(''));
  }
  const path = `${folder}/export.zip`;
  await removeFile(path);
  await appendBytes(path, 0, zipSync(files, { level: 1 }).slice().buffer);
  return path;
}
