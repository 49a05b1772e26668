import {
  hasPlace,
  lineBetween,
  measureDraft,
  routeLengthM,
  type Check,
  type RoutePoint,
} from '@otn/domain';
import { useEffect, useEffectEvent } from 'react';
import { useEditor } from './use-editor';

/** A route's doubted pieces. With no line, or once it was changed, nobody knows where they lie. */
export const doubtedPieces = ({ line }: Check, points: readonly RoutePoint[]) =>
  line && points.length > 0 && Math.abs(line.lengthM - routeLengthM(points)) < 1
    ? line.doubts
    : undefined;

/** Keeps the PDF, the map and the chosen part on the item in hand. */
export function useShownCheck() {
  const { draft, part, checking, conditions, goToPart, show, pdf } = useEditor();
  const { current } = checking;
  const condition = draft.conditions.find(({ id }) => id === current?.conditionId);
  const partIds = condition?.partIds ?? current?.partIds;

  const showCurrent = useEffectEvent(() => {
    const own = draft.parts.find(({ id }) => partIds?.includes(id)) ?? part;
    const points = measureDraft(own.route);
    goToPart(own.id);
    conditions.select(condition?.id);
    if (!condition || !hasPlace(condition)) show(points);
    else if (condition.endChainageM === undefined) show([condition]);
    else show(lineBetween(points, condition.chainageM, condition.endChainageM));
    const [box] = current?.source ?? [];
    if (box) pdf.showPage(box.page, box.y);
  });
  const isPlaced = condition && hasPlace(condition);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is no dependency
  useEffect(() => showCurrent(), [current?.id, current?.kind, isPlaced]);
}
