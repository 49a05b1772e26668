import { useQuery } from '@tanstack/react-query';
import { loadApprovedRoute } from '@/data/permits';
import { fetchRevision } from '../api/office.api';

export const useRevisionRoute = (
  permitId: string,
  revision: number,
  partId: string,
  isSuperseded?: boolean,
) =>
  useQuery({
    queryKey: ['office-route', permitId, revision, partId, isSuperseded],
    queryFn: () =>
      isSuperseded
        ? fetchRevision(permitId, revision, partId)
        : loadApprovedRoute(permitId, revision, partId),
    staleTime: Infinity,
    structuralSharing: false,
  });
