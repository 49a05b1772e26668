import { permitSchema } from '@otn/domain';
import { whileReading, type PermitProgress } from '@/api/reading';
import { upload } from '@/api/transfer';
import type { PickedFile } from '@/data/permits';

export const uploadPermitPdf = (file: PickedFile, onProgress: (progress: PermitProgress) => void) =>
  whileReading(
    permitSchema,
    (options) =>
      upload({
        ...options,
        method: 'post',
        url: '/permits/from-pdf',
        params: { fileName: file.fileName },
        uri: file.uri,
        mimeType: file.mimeType,
        onProgress: (done, of = 0) => onProgress({ step: 'sending', done, of }),
      }),
    onProgress,
  );
