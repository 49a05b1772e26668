import { defaultPart, type LatLon, measureDraft, partDraft, type PermitDetails } from '@otn/domain';
import { releaseBlockers, releasedConditions } from '@otn/domain/release';
import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useChecking } from './use-checking';
import type { DraftSession } from '../services/draft-session';
import { partSession } from '../services/part-session';
import { leavingForm } from '../services/refused-entry';
import { useConditionEditing } from './use-condition-editing';
import { useDraftState } from './use-draft-session';
import { useFileImport } from './use-file-import';
import { useInspection } from './use-inspection';
import { usePermitPdf } from './use-permit-pdf';
import { useRouteEditing } from './use-route-editing';
import { useSurvey } from './use-route-words';

export const STEPS = [
  'check',
  'cover',
  'vehicle',
  'route',
  'conditions',
  'extras',
  'release',
] as const;
export type Step = (typeof STEPS)[number];

interface Opened {
  session: DraftSession;
  details: PermitDetails;
  /** Begins another visit, which takes over edits that were left unsent. */
  reopen: () => void;
}

/** All that the editor's panes share. The step, part and chosen condition are kept in the address. */
export function useEditorState({ session, details, reopen }: Opened) {
  const params = useLocalSearchParams<{ step?: string; part?: string; condition?: string }>();
  const state = useDraftState(session);
  const { draft } = state;
  const blockers = useMemo(() => releaseBlockers(draft), [draft]);
  const checking = useChecking(session, draft, blockers, details.permit.id);
  const [wanted, setStep] = useState<Step>(
    STEPS.find((each) => each === params.step) ?? (checking.openCount > 0 ? 'check' : 'cover'),
  );
  // Only what was read by machine has a step for checking it.
  const steps = STEPS.filter((each) => each !== 'check' || checking.checks.length > 0);
  const step = steps.includes(wanted) ? wanted : 'cover';
  /** The map moves to each new list of points. */
  const [shown, show] = useState<readonly LatLon[]>();
  const [selectedVia, selectVia] = useState<LatLon>();
  const [partId, setPartId] = useState(params.part ?? defaultPart(draft.parts).id);
  const part = useMemo(() => partDraft(draft, partId), [draft, partId]);
  const ofPart = partSession(session, part.id);
  const conditions = useConditionEditing(session, ofPart, params.condition);
  const { route, conditions: drafted } = part;
  const released = useMemo(
    () => releasedConditions({ route, conditions: drafted }),
    [route, drafted],
  );
  const namedPart = draft.parts.length > 1 ? part.id : undefined;

  useEffect(() => {
    router.setParams({ step, part: namedPart, condition: conditions.selectedId });
  }, [step, namedPart, conditions.selectedId]);

  function showPart(id: string) {
    setPartId(id);
    conditions.select(undefined);
    selectVia(undefined);
    show(measureDraft(partDraft(session.getState().draft, id).route));
  }

  function select(id: string | undefined) {
    conditions.select(id);
    // A condition that is clicked on the map becomes the item in hand.
    const check =
      id && step === 'check' && checking.checks.find(({ conditionId }) => conditionId === id);
    if (check) checking.choose(check.id);
  }

  return {
    ...state,
    session,
    details,
    reopen,
    steps,
    step,
    goTo: leavingForm((next: Step) => {
      setStep(next);
      conditions.setAim(undefined);
      selectVia(undefined);
    }),
    /** The route part that the vehicle, route and conditions steps show. */
    part,
    editPart: ofPart.edit,
    goToPart: (id: string) => (id === part.id ? setPartId(id) : leavingForm(showPart)(id)),
    shown,
    show,
    /** -1 if none is chosen. */
    via: selectedVia ? route.vias.indexOf(selectedVia) : -1,
    selectVia,
    points: measureDraft(route),
    released,
    blockers,
    checking: {
      ...checking,
      choose: leavingForm(checking.choose),
      move: leavingForm(checking.move),
      confirm: leavingForm(checking.confirm),
    },
    conditions: {
      ...conditions,
      select: (id: string | undefined) =>
        id && id === conditions.selectedId ? select(id) : leavingForm(select)(id),
    },
    selected: drafted.find((each) => each.id === conditions.selectedId),
    routing: useRouteEditing(ofPart),
    inspection: useInspection(part),
    survey: useSurvey(part),
    pdf: usePermitPdf(details, draft),
    files: useFileImport(session, details.permit.id, () => setStep('check')),
  };
}

export type Editor = ReturnType<typeof useEditorState>;
export const EditorContext = createContext<Editor | null>(null);
export const useEditor = () => use(EditorContext)!;
