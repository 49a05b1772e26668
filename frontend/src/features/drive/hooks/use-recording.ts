import { useMutation, useQuery } from '@tanstack/react-query';
import { openInOtherApp } from '@/features/documents/services/hand-over';
import { uriOf } from '@/lib/files';
import { hasRecording, packRecording } from '@/runtime/trip/recording';
import type { StoredTrip } from '@/store/slices/trip.slice';

const MIME_TYPE = 'application/zip';

export const useHasRecording = (tripId: string) =>
  useQuery({
    queryKey: ['recording', tripId],
    queryFn: () => hasRecording(tripId),
    networkMode: 'always',
    staleTime: 0,
  }).data;

export const useExportRecording = ({ id, startedAt }: StoredTrip) =>
  useMutation({
    networkMode: 'always',
    async mutationFn() {
      const uri = await uriOf(await packRecording(id), MIME_TYPE);
      const fileName = `drive-${startedAt.slice(0, 10)}.zip`;
      await openInOtherApp({ uri, fileName, mimeType: MIME_TYPE });
    },
  });
