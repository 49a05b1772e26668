import { useQuery } from '@tanstack/react-query';
import { loadApprovedRoute } from '@/data/permits';
import { fetchRevision } from '../api/office.api';

export const useRevisionRoute = (permitId: string, revision: number, isSuperseded?: boolean) =>
  useQuery({
    queryKey: ['office-route', permitId, revision, isSuperseded],
    queryFn: () =>
      isSuperseded ? fetchRevision(permitId, revision) : loadApprovedRoute(permitId, revision),
    staleTime: Infinity,
    structuralSharing: false,
  });
