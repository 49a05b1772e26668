import { useMutation, useQuery } from '@tanstack/react-query';
import { i18n } from '@/i18n';
import { countStructures, deleteRegister, putRegister } from '../api/words.api';
import { CODE_PAGES } from './use-file-import';

/** What the company knows of numbered structures, and the way to replace or remove its register. */
export function useStructures() {
  const count = useQuery({ queryKey: ['structures'], queryFn: countStructures, staleTime: 0 });
  const change = useMutation({
    mutationFn: async (file: File | null) =>
      file ? putRegister(file, CODE_PAGES[i18n.language]) : void (await deleteRegister()),
    onSuccess: () => count.refetch(),
  });
  return { count, change };
}
