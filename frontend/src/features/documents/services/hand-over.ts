import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/features/permits';

export const openInOtherApp = ({ uri, fileName, mimeType }: PickedFile) =>
  shareAsync(uri, { mimeType, dialogTitle: fileName });

/** Writes a copy to a folder that the user chooses. False where they cancel. */
export async function saveCopy({ uri, fileName, mimeType }: PickedFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code?.endsWith('_CANCELLED')) return null;
    throw error;
  });
  if (!folder) return false;
  const bytes = await new File(uri).bytes();
  // Android renames a second copy by itself, but iOS refuses it.
  const taken = new Set(folder.list().map(({ name }) => name));
  const plainName = fileName.replace(/[\\/:]/g, '-');
  let name = plainName;
  for (let copy = 2; taken.has(name); copy++) name = plainName.replace(/(\.\w+)?$/, ` (${copy})$1`);
  folder.createFile(name, mimeType).write(bytes);
  return true;
}
