import { hasPlace, type Check, type Draft } from '@otn/domain';
import { type ReleaseBlocker } from '@otn/domain/release';
import {
  confirmCheck,
  dismissCheck,
  inCheckingOrder,
  leftoverAsCondition,
} from '@otn/domain/checking';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { requireDetails, saveContact } from '@/data/permits';
import type { DraftSession } from '../services/draft-session';

/** What has to be mended before an item can be confirmed, in the words of the release step. */
function obstacleTo(check: Check, { conditions }: Draft, blockers: ReleaseBlocker[]) {
  if (check.change === 'removed') return undefined;
  const condition = conditions.find(({ id }) => id === check.conditionId);
  if (condition && !condition.general && !hasPlace(condition))
    return condition.placement as 'unplaced' | 'offRoute';
  const codes: Partial<Record<Check['kind'], ReleaseBlocker['code'][]>> = {
    cover: ['coverMissing', 'validityOrder'],
    vehicle: ['vehicle'],
    route: ['noRoute'],
  };
  return blockers.find(
    ({ code, partId }) =>
      codes[check.kind]?.includes(code) && (!partId || check.partIds?.includes(partId)),
  )?.code;
}

/** The items that were read by machine, the one in hand, and what a person can do with it. */
export function useChecking(
  session: DraftSession,
  draft: Draft,
  blockers: ReleaseBlocker[],
  permitId: string,
) {
  const checks = useMemo(() => inCheckingOrder(draft), [draft]);
  const [chosenId, choose] = useState<string>();
  const open = checks.filter(({ done }) => !done);
  const current = checks.find(({ id }) => id === chosenId) ?? open[0];
  const index = current ? checks.indexOf(current) : checks.length;

  function finish(recipe: (draft: Draft, check: Check) => Draft, check = current!) {
    session.edit((last) => recipe(last, check));
    // What was passed over comes round again at the end.
    choose(checks.slice(index + 1).find(({ done }) => !done)?.id);
  }
  const contact = useMutation({
    async mutationFn(check: Check) {
      const isKnown = requireDetails(permitId).contacts.some(
        ({ phone }) => phone === check.contact!.phone,
      );
      if (!isKnown) await saveContact(permitId, check.contact!);
    },
    onSuccess: (_, check) => finish(confirmCheck, check),
  });
  const obstacle = current && obstacleTo(current, draft, blockers);

  return {
    checks,
    current,
    openCount: open.length,
    obstacle,
    error: contact.error,
    choose,
    move: (by: 1 | -1) => choose(checks[Math.max(0, Math.min(checks.length - 1, index + by))]?.id),
    confirm() {
      if (!current || obstacle) return;
      if (current.contact) contact.mutate(current);
      else finish(confirmCheck);
    },
    dismiss: () => finish(dismissCheck),
    makeCondition(language: string) {
      session.edit((last) => leftoverAsCondition(last, current!, randomUUID(), language));
      choose(current!.id);
    },
  };
}
