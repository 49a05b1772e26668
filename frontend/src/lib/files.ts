import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { AppError } from './failure';

// Paths are relative to the app's documents, because iOS moves that folder on every update.
const fileAt = (path: string) => new File(Paths.document, path);

const plainPathOf = ({ uri }: File | Directory) => uri.replace('file://', '');

/** Left free for the device's own records of a running trip. */
const RESERVE_BYTES = 20_000_000;

function writing(path: string, bytes: number, write: (file: File) => void) {
  // iOS ends the app when an append meets a full disk, so ask first.
  if (Paths.availableDiskSpace < bytes + RESERVE_BYTES) throw new AppError('storageFull');
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  write(file);
}

/** Permits and unsent records stay on the device. The stored state lies in this folder too. */
export async function keepOutOfBackups() {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(plainPathOf(Paths.document));
}

/** Null where there is no such file. */
export async function sizeOf(path: string): Promise<number | null> {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

export const readText = (path: string): Promise<string> => fileAt(path).text();

/** The file appears whole or not at all. */
export async function writeText(path: string, text: string): Promise<void> {
  writing(`${path}.part`, text.length, (part) => {
    part.write(text);
    const target = fileAt(path);
    if (target.exists) target.delete();
    part.move(target);
  });
}

/** Adds to a file that is `offset` bytes long. */
export async function appendBytes(path: string, offset: number, bytes: ArrayBuffer): Promise<void> {
  writing(path, bytes.byteLength, (file) =>
    file.write(new Uint8Array(bytes), { append: offset > 0 }),
  );
}

/** Takes a picker's copy out of the cache, where it may be cleared away or outlive a sign-out. */
export async function importFile(uri: string, path: string): Promise<void> {
  const source = new File(uri);
  writing(path, source.size, (target) => source.move(target));
}

/** Streamed: expo-file-system's own `md5` reads the whole file into memory. */
export const md5Of = (path: string): Promise<string> =>
  BlobUtil.fs.hash(decodeURI(plainPathOf(fileAt(path))), 'md5');

export const uriOf = async (path: string, _mimeType?: string): Promise<string> => fileAt(path).uri;

/** React Native reads a body that names a file natively: streamed on Android, whole on iOS. */
export const uploadBodyOf = async (uri: string): Promise<unknown> => ({ uri });

export async function removeFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

/** The paths of all files in a folder and below it. */
export async function listFiles(folder: string): Promise<string[]> {
  const walk = (directory: Directory, prefix: string): string[] =>
    directory.list().flatMap((entry) => {
      const path = `${prefix}/${entry.name}`;
      return entry instanceof Directory ? walk(entry, path) : path;
    });
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? walk(directory, folder) : [];
}
