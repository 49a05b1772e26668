import { draftLine, measureDraft, type PartDraft } from '@otn/domain';
import { releasedConditions } from '@otn/domain/release';
import { prepareRoute } from '@otn/guidance';
import { rehearse } from '@otn/voice/model';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { currentWording } from '@/runtime/speech/current-wording';
import { fetchGuidance } from '../api/editor.api';
import { keyOf } from './use-inspection';

/** A part as a driver would get it, and the texts that end too late on it. */
export function useRehearsal({ route, conditions, vehicle }: PartDraft) {
  const { data, error, refetch } = useQuery({
    queryKey: ['guidance', keyOf(route)],
    queryFn: () => fetchGuidance(draftLine(route)),
    staleTime: Infinity,
  });
  const plan = useMemo(
    () => ({
      ...data,
      routePoints: measureDraft(route),
      conditions: releasedConditions({ route, conditions }),
    }),
    [data, route, conditions],
  );
  // Turns take the voice's time too, so there is no verdict without them.
  const findings = useMemo(
    () =>
      data && rehearse(prepareRoute(plan), currentWording(), { vehicleLengthM: vehicle.lengthM }),
    [data, plan, vehicle.lengthM],
  );
  return { plan, findings, error, retry: () => void refetch() };
}
