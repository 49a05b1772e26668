import { LIMITS } from '@otn/domain';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickedFile } from '@/data/permits';
import { AppError } from '@/lib/failure';

export const PDF = 'application/pdf';
export const DOCUMENT_TYPES = [PDF, 'image/jpeg', 'image/png', 'image/webp', 'image/heic'];

/** A picker's filter is only a suggestion, and the server's refusal may be days away. */
function checked(file: PickedFile, sizeBytes: number | undefined, types: string[]): PickedFile {
  if (sizeBytes === 0) throw new AppError('emptyFile');
  if (sizeBytes && sizeBytes > LIMITS.documentBytes) throw new AppError('tooLarge');
  if (types.includes(file.mimeType)) return file;
  throw new AppError(types.length > 1 ? 'fileType' : 'notPdf');
}

/** Null where the user cancels. */
export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: types, base64: false })).assets ?? [];
  if (!asset) return null;
  const { uri, name: fileName, mimeType = '', size } = asset;
  return checked({ uri, fileName, mimeType }, size, types);
}

/** Null where the user cancels. */
export async function pickPhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPhone then hands over a JPEG, which the office's browser can show, and not a HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { uri, mimeType = 'image/jpeg', fileSize } = asset;
  const fileName = asset.fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
  return checked({ uri, fileName, mimeType }, fileSize, DOCUMENT_TYPES);
}
