import { formatPermitId, type ShareCode } from '@otn/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import { createShareCode } from '../api/sharing.api';

/** One new code for as long as the caller is mounted. */
export const useNewShareCode = (permitId: string) =>
  useQuery({
    queryKey: ['newShareCode', permitId],
    queryFn: () => createShareCode(permitId, { reuse: true }),
    staleTime: 'static',
    gcTime: 0,
  });

/** Puts a message with the code on the clipboard. */
export function useCopyShareCode(permitId: string) {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  return useMutation({
    mutationFn: ({ code, expiresAt }: ShareCode) =>
      setStringAsync(
        t('share.message', {
          permitId: formatPermitId(permitId),
          code,
          expiry: format.dateTime(expiresAt),
        }),
      ),
  });
}
