import { randomBytes, randomUUID } from 'node:crypto';
import { defaultPart, type Draft, type TripRecord } from '@otn/domain';

export const pdfOfSize = (bytes: number) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(bytes - 9, randomBytes(4093))]);

export const tripRecord = (permitId: string, fields: Partial<TripRecord> = {}): TripRecord => ({
  id: randomUUID(),
  permitId,
  revision: 1,
  mode: 'transport',
  state: 'onRoute',
  startedAt: '2027-01-01T20:00:00.000Z',
  endedAt: null,
  announcedConditionIds: [],
  deviationCount: 0,
  progressM: 0,
  position: null,
  version: 0,
  events: [],
  ...fields,
});

export const passedEvent = (seq: number) =>
  ({ seq, at: '2027-01-01T20:10:00.000Z', type: 'passed', chainageM: seq }) as const;

/** The draft with only its loaded part. */
export function withOnePart(draft: Draft): Draft {
  return { ...draft, parts: [{ ...defaultPart(draft.parts), label: '1' }] };
}

/** The draft's loaded part on a gently winding line outside any test region, with a point every 20 m. */
export function withLongRoute(draft: Draft, pointCount: number, conditionCount: number): Draft {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    lat: Number((20 + index * 0.00018).toFixed(6)),
    lon: Number((20 + Math.sin(index / 200) * 0.005).toFixed(6)),
  }));
  const conditions = Array.from({ length: conditionCount }, (_, index) => {
    const at = Math.floor(((index + 0.5) / conditionCount) * pointCount);
    return {
      id: `c${index}`,
      ...points[at]!,
      chainageM: at * 20,
      text: `BW ${index}: Alleinfahrt in Fahrbahnmitte, nicht bremsen oder schalten.`,
      language: 'de',
      category: 'bridge',
      triggerBeforeM: 300,
      placement: 'placed',
    } as const;
  });
  const legs = [{ kind: 'imported' as const, points, confirmed: true }];
  const route = { vias: [points[0]!, points.at(-1)!], legs };
  return { ...draft, parts: [{ ...withOnePart(draft).parts[0]!, route }], conditions };
}

interface Answer {
  statusCode: number;
  json(): ReturnType<typeof JSON.parse>;
}
type Client = Record<'get' | 'post' | 'put', (path: string, body?: object) => Promise<Answer>>;

/** The status and the error's code, as `409 conflict`. */
export const outcome = (answer: Answer) =>
  answer.statusCode < 400 ? `${answer.statusCode}` : `${answer.statusCode} ${answer.json().code}`;

export const tally = (answers: Answer[]) =>
  answers
    .map(outcome)
    .reduce<Record<string, number>>((sums, key) => ({ ...sums, [key]: (sums[key] ?? 0) + 1 }), {});

export function ok(answer: Answer) {
  if (answer.statusCode >= 400) throw new Error(JSON.stringify(answer.json()).slice(0, 500));
  return answer.statusCode === 204 ? undefined : answer.json();
}

export async function revise(dispatcher: Client, id: string, change = (draft: Draft) => draft) {
  const stored = ok(await dispatcher.get(`/permits/${id}/draft`));
  const saved = { version: stored.version, draft: change(stored.draft) };
  const { version } = ok(await dispatcher.put(`/permits/${id}/draft`, saved));
  return dispatcher.post(`/permits/${id}/release`, { version, allConditionsTransferred: true });
}

/** @returns the ID of a released copy */
export async function releasedCopy(
  dispatcher: Client,
  id: string,
  change?: (draft: Draft) => Draft,
) {
  const copy = ok(await dispatcher.post(`/permits/${id}/duplicate`));
  return ok(await revise(dispatcher, copy.id, change)).id as string;
}

export async function share(owner: Client, receiver: Client, permitId: string) {
  const { code } = ok(await owner.post(`/permits/${permitId}/share`));
  ok(await receiver.post('/permits/redeem', { permitId, code }));
  return code as string;
}

/** A new company with an active subscription. @returns how its dispatcher signs in */
export async function newCompany(operator: Client): Promise<[email: string, password: string]> {
  const dispatcherEmail = `${randomUUID()}@other.example`;
  const company = { name: 'Other', subscriptionEnd: '2999-01-01', dispatcherEmail };
  return [
    dispatcherEmail,
    ok(await operator.post('/operator/companies', company)).account.password,
  ];
}
