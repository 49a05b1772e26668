import { useMutation } from '@tanstack/react-query';
import { removeAllOffline, removeOffline } from '@/data/files/cleanup.service';

/** Removes one permit's offline copy, or all of them when given none. */
export const useRemoveOffline = (onSettled: () => void) =>
  useMutation({
    mutationFn: (permitId?: string) => (permitId ? removeOffline(permitId) : removeAllOffline()),
    onSettled,
  });
