import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/data/permits';

/** At up to four bytes a letter, under a file system's 255. */
const LONGEST_NAME = 60;

/** The document's name with its stored file's ending, by which other apps tell the type. */
function outsideName({ uri, fileName }: PickedFile): string {
  // expo-file-system leaves brackets and the like in a URI as they are, and Android then refuses it.
  const stem = fileName
    .replace(/\.(pdf|jpe?g|png|webp|heic|zip)$/i, '')
    .replace(/[^\p{L}\p{M}\p{N} ().,+_§]/gu, '-');
  return [...stem.replace(/^\.|^$/, '-')].slice(0, LONGEST_NAME).join('') + new File(uri).extension;
}

/** Other apps see a file's own name, so they get a copy. It goes when its permit's folder is tidied. */
export async function openInOtherApp(file: PickedFile): Promise<void> {
  const stored = new File(file.uri);
  const folder = new Directory(stored.parentDirectory, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, outsideName(file));
  stored.copy(copy);
  await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.fileName });
}

/** Writes a copy to a folder that the user chooses. False where they cancel. */
export async function saveCopy(file: PickedFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code?.endsWith('_CANCELLED')) return null;
    throw error;
  });
  if (!folder) return false;
  const bytes = await new File(file.uri).bytes();
  // Android renames a second copy by itself, but iOS refuses it.
  const taken = new Set(folder.list().map(({ name }) => name));
  const plainName = outsideName(file);
  let name = plainName;
  for (let copy = 2; taken.has(name); copy++) name = plainName.replace(/(\.\w+)?$/, ` (${copy})$1`);
  folder.createFile(name, file.mimeType).write(bytes);
  return true;
}
