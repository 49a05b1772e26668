import { guidanceRequestSchema, inspectionRequestSchema, measureRoute } from '@otn/domain';
import { checkedBody } from '../checked-input';
import { createRouter } from '../geo/routing/router';
import type { Valhalla } from '../geo/routing/valhalla/client';
import { toJson } from '../json-bytes';

interface SentLine {
  /** The request's body, unchecked. */
  sent: Uint8Array;
  roadsFile: string;
}

export async function guidance({ sent, roadsFile }: SentLine, valhalla: Valhalla) {
  const routePoints = measureRoute(checkedBody(guidanceRequestSchema, sent).points);
  return toJson({
    routePoints,
    ...(await createRouter(valhalla, roadsFile).describe(routePoints)),
  });
}

export const inspection = async ({ sent, roadsFile }: SentLine, valhalla: Valhalla) =>
  toJson(
    await createRouter(valhalla, roadsFile).inspect(checkedBody(inspectionRequestSchema, sent)),
  );
