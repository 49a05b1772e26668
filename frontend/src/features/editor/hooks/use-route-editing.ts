import { type DraftRoute, LIMITS, measureDraft, type Pen, withRoute } from '@otn/domain';
import { useRef, useState } from 'react';
import { AppError } from '@/lib/failure';
import { planLeg } from '../api/editor.api';
import type { PartSession } from '../services/part-session';

type RouteEdit = (route: DraftRoute, pen: Pen) => DraftRoute | Promise<DraftRoute>;

/** Runs edits of the route one after the other, so that quick clicks all count and keep their order. */
export function useRouteEditing(part: PartSession) {
  const [penKind, setPenKind] = useState<Pen['kind']>('routed');
  const [waiting, setWaiting] = useState(0);
  const [error, setError] = useState<unknown>();
  const queue = useRef(Promise.resolve());

  async function run(edit: RouteEdit, kind: Pen['kind']) {
    const before = part.get().route;
    const route = await edit(before, { kind, plan: planLeg });
    if (route.vias.length > LIMITS.viaPoints || measureDraft(route).length > LIMITS.routePoints) {
      throw new AppError('tooLarge');
    }
    // An undo while the router was asked wins over its answer.
    part.edit((last) =>
      last.route === before && route !== before ? withRoute(last, route) : last,
    );
  }

  function change(edit: RouteEdit, kind = penKind) {
    setError(undefined);
    setWaiting((count) => count + 1);
    queue.current = queue.current
      .then(() => run(edit, kind))
      .catch(setError)
      .finally(() => setWaiting((count) => count - 1));
    return queue.current;
  }

  return { penKind, setPenKind, isBusy: waiting > 0, error, change };
}
