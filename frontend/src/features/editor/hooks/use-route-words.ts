import {
  draftLine,
  measureDraft,
  routeAlong,
  routeLengthM,
  withPartDraft,
  partDraft,
  withRoute,
  type Check,
  type Draft,
  type DraftPart,
  type LineCheck,
  type LineFromWords,
} from '@otn/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { findLine, findPlaces, surveyRoute } from '../api/words.api';
import type { DraftSession } from '../services/draft-session';
import { keyOf, useIsSettled } from './use-inspection';

/** A line from words is read by machine, so it waits for a person as one from the PDF does. */
function withFoundLine(draft: Draft, partId: string, { points, doubts }: LineFromWords): Draft {
  const route = routeAlong(points);
  const last = draft.checks.find(
    ({ kind, partIds }) => kind === 'route' && partIds?.[0] === partId,
  );
  const check: Check = {
    id: randomUUID(),
    kind: 'route',
    partIds: [partId],
    source: last?.source ?? [],
    doubts: last?.done === false ? last.doubts : [],
    line: { lengthM: routeLengthM(measureDraft(route)), doubts },
    done: false,
  };
  return {
    ...withPartDraft(draft, withRoute(partDraft(draft, partId), route)),
    checks: [...draft.checks.filter((each) => each !== last), check],
  };
}

/** Puts the line of a part's text in place of its route. A text that gives none changes nothing. */
export const useLineFromWords = (session: DraftSession) =>
  useMutation({
    async mutationFn({ id, routeText }: DraftPart) {
      const line = await findLine(routeText!);
      const isThere = (draft: Draft) => draft.parts.some((part) => part.id === id);
      if (line.points.length > 0) {
        session.edit((draft) => (isThere(draft) ? withFoundLine(draft, id, line) : draft));
      }
      return line;
    },
  });

/** The road kilometres of a part's line, and how it compares with the part's text. */
export function useSurvey({ route, routeText }: DraftPart) {
  const text = routeText?.words.trim() ? routeText : undefined;
  const key = JSON.stringify([keyOf(route), text]);
  const { data, error, refetch } = useQuery({
    queryKey: ['survey', key],
    queryFn: () => surveyRoute(draftLine(route), text),
    enabled: useIsSettled(key) && route.legs.length > 0,
    staleTime: Infinity,
  });
  return { data, error, retry: () => void refetch() };
}

export function verdictOf({ items, detours }: LineCheck) {
  const driven = items.filter(({ state }) => state === 'driven').length;
  const all = items.length;
  return { driven, all, agrees: driven > 0 && driven === all && detours.length === 0 };
}

export const usePlaceFromWords = ({ route }: DraftPart) =>
  useMutation({
    mutationFn: async (words: string) => (await findPlaces(draftLine(route), [words]))[0]!,
  });
