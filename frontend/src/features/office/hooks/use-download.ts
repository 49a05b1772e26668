import { useMutation } from '@tanstack/react-query';
import { download } from '../api/office.api';

export const useDownload = (...file: Parameters<typeof download>) =>
  useMutation({ mutationFn: () => download(...file) });
