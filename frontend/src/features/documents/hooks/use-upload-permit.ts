import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PermitProgress } from '@/api/reading';
import { uploadPermitPdf } from '../api/upload.api';
import { PDF, pickFile } from '../services/pick';

/** Has a PDF picked, and uploads it. The data is null if none was picked. */
export function useUploadPermit() {
  const [status, setStatus] = useState<{ name: string; progress?: PermitProgress }>();
  const upload = useMutation({
    async mutationFn() {
      const file = await pickFile([PDF]);
      if (!file) return null;
      setStatus({ name: file.fileName });
      return uploadPermitPdf(file, (progress) => setStatus({ name: file.fileName, progress }));
    },
    onSettled: () => setStatus(undefined),
  });
  return { upload, status };
}
