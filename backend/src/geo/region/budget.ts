import { statfs } from 'node:fs/promises';
import { availableParallelism, totalmem } from 'node:os';
import type { Part } from './parts';

export interface Machine {
  cores: number;
  memoryBytes: number;
  freeDiskBytes: number;
}

interface Build {
  name: string;
  /** The size of the extracts. */
  bytes: number;
  parts: Part[];
  /** By a build that was cut off. */
  isRead: boolean;
}

const MB = 1e6;

/** Bytes of disk at the peak, for each byte of the extract. */
const DISK = { read: 3, index: 1.5, map: 2, graph: 5 };
const BASE_MEMORY = 400 * MB;
const THREAD_MEMORY = 350 * MB;
/** Bytes of memory in Valhalla's builder, for each byte of the extract. */
const GRAPH_MEMORY = 2;
/** Less work than this is not worth starting a thread for. */
const BYTES_PER_THREAD = 8 * MB;

/** A town is built in the time that a thread takes to start. */
const TINY_BYTES = 2 * MB;

export async function thisMachine(folder: string): Promise<Machine> {
  const { bavail, bsize } = await statfs(folder);
  return {
    cores: availableParallelism(),
    // A container's limit, where it has one.
    memoryBytes: Math.min(totalmem(), process.constrainedMemory() || Infinity),
    freeDiskBytes: bavail * bsize,
  };
}

const gigabytes = (bytes: number) => `${(bytes / 1e9).toFixed(bytes < 1e9 ? 2 : 1)} GB`;

/** How many threads a build gets. Throws if it cannot fit the machine. */
export function planBuild({ name, bytes, parts, isRead }: Build, machine: Machine) {
  const diskBytes = bytes * parts.reduce((sum, part) => sum + DISK[part], isRead ? 0 : DISK.read);
  const graphBytes = parts.includes('graph') ? GRAPH_MEMORY * bytes : 0;
  const memoryBytes = BASE_MEMORY + Math.max(THREAD_MEMORY, graphBytes);
  const shortages = [
    diskBytes > machine.freeDiskBytes &&
      `${gigabytes(diskBytes)} of disk, and ${gigabytes(machine.freeDiskBytes)} are free`,
    memoryBytes > machine.memoryBytes &&
      `${gigabytes(memoryBytes)} of memory, and this machine has ${gigabytes(machine.memoryBytes)}`,
  ].filter(Boolean);
  if (shortages.length > 0) {
    throw new Error(
      `Building ${name} (${gigabytes(bytes)}) needs about ${shortages.join(', and about ')}. ` +
        'Use a smaller extract, or set TILES_FILE or VALHALLA_URL to skip that part, or run ' +
        '"load-region" on a larger machine and set REGION to a copy of the folder that it names.',
    );
  }
  const fitting = Math.floor((machine.memoryBytes - BASE_MEMORY) / THREAD_MEMORY);
  const threads = Math.min(machine.cores, fitting, Math.ceil(bytes / BYTES_PER_THREAD));
  return { threads, isTiny: bytes < TINY_BYTES };
}
