import { useMutation } from '@tanstack/react-query';
import { uploadPermitPdf } from '../api/upload.api';
import { PDF, pickFile } from '../services/pick';

/** Has a PDF picked, and uploads it. The data is null if none was picked. */
export const useUploadPermit = (onProgress: (progress?: { name: string; share: number }) => void) =>
  useMutation({
    async mutationFn() {
      const file = await pickFile([PDF]);
      if (!file) return null;
      const report = (share: number) => onProgress({ name: file.fileName, share });
      report(0);
      return uploadPermitPdf(file, report);
    },
    onSettled: () => onProgress(undefined),
  });
