import { guidanceRequestSchema, inspectionRequestSchema, measureRoute } from '@otn/domain';
import { checkedBody } from '../checked-input';
import { toJson } from '../json-bytes';
import { taskRouter, type Matcher } from './task-router';

interface SentLine {
  /** The request's body, unchecked. */
  sent: Uint8Array;
  roadsFile: string;
}

export async function guidance({ sent, roadsFile }: SentLine, matcher: Matcher) {
  const routePoints = measureRoute(checkedBody(guidanceRequestSchema, sent).points);
  return toJson({
    routePoints,
    ...(await taskRouter(matcher, roadsFile).describe(routePoints)),
  });
}

export const inspection = async ({ sent, roadsFile }: SentLine, matcher: Matcher) =>
  toJson(await taskRouter(matcher, roadsFile).inspect(checkedBody(inspectionRequestSchema, sent)));
