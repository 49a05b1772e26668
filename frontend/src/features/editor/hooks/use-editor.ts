import {
  type LatLon,
  measureDraft,
  type PermitDetails,
  releaseBlockers,
  releasedConditions,
} from '@otn/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import type { DraftSession } from '../services/draft-session';
import { useConditionEditing } from './use-condition-editing';
import { useDraftState } from './use-draft-session';
import { useFileImport } from './use-file-import';
import { useInspection } from './use-inspection';
import { usePermitPdf } from './use-permit-pdf';
import { useRouteEditing } from './use-route-editing';

export const STEPS = ['cover', 'vehicle', 'route', 'conditions', 'extras', 'release'] as const;
export type Step = (typeof STEPS)[number];

/** All that the editor's panes share. The step and the chosen condition are kept in the address. */
export function useEditorState(session: DraftSession, details: PermitDetails) {
  const params = useLocalSearchParams<{ step?: string; condition?: string }>();
  const state = useDraftState(session);
  const { draft } = state;
  const [step, setStep] = useState<Step>(STEPS.find((each) => each === params.step) ?? 'cover');
  /** The map moves to each new list of points. */
  const [shown, show] = useState<readonly LatLon[]>();
  const [selectedVia, selectVia] = useState<LatLon>();
  const conditions = useConditionEditing(session, params.condition);
  const { route, conditions: drafted } = draft;
  const released = useMemo(
    () => releasedConditions({ route, conditions: drafted }),
    [route, drafted],
  );

  useEffect(() => {
    router.setParams({ step, condition: conditions.selectedId });
  }, [step, conditions.selectedId]);

  return {
    ...state,
    session,
    details,
    step,
    goTo(next: Step) {
      setStep(next);
      conditions.setAim(undefined);
      selectVia(undefined);
    },
    shown,
    show,
    /** -1 if none is chosen. */
    via: selectedVia ? route.vias.indexOf(selectedVia) : -1,
    selectVia,
    points: measureDraft(route),
    released,
    blockers: useMemo(() => releaseBlockers(draft), [draft]),
    conditions,
    selected: drafted.find((each) => each.id === conditions.selectedId),
    routing: useRouteEditing(session),
    inspection: useInspection(draft),
    pdf: usePermitPdf(details, draft),
    files: useFileImport(session, details.permit.id),
  };
}

export type Editor = ReturnType<typeof useEditorState>;
export const EditorContext = createContext<Editor | null>(null);
export const useEditor = () => use(EditorContext)!;
