import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

/** Asks the browser to keep the site's files for good. True once it has refused. */
export const useMayBeCleared = (hasFiles: boolean) =>
  useQuery({
    queryKey: ['mayBeCleared'],
    // Over plain HTTP a browser has nobody to ask.
    queryFn: async () => !(await navigator.storage?.persist()),
    enabled: hasFiles && Platform.OS === 'web',
    networkMode: 'always',
    staleTime: Infinity,
  }).data === true;
