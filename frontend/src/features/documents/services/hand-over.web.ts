import type { PickedFile } from '@/data/permits';

/** The browser's download, from which the system opens the file. */
export async function saveCopy({ uri, fileName }: PickedFile): Promise<boolean> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return true;
}

export async function openInOtherApp(file: PickedFile): Promise<void> {
  await saveCopy(file);
}
