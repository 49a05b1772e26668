import type { Permit } from '@otn/domain';
import { upload } from '@/api/transfer';
import type { PickedFile } from '@/data/permits';

/** @param onProgress is given the share that has been sent, from 0 to 1 */
export const uploadPermitPdf = (file: PickedFile, onProgress: (share: number) => void) =>
  upload<Permit>({
    method: 'post',
    url: '/permits/from-pdf',
    params: { fileName: file.fileName },
    uri: file.uri,
    mimeType: file.mimeType,
    onProgress: (bytes, totalBytes) => onProgress(totalBytes ? bytes / totalBytes : 0),
  });
