import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@otn/domain';
import { afterAll, expect, test, vi } from 'vitest';
import { cleanUp, scratchFolder, startProcess } from '../support/process';
import {
  ok,
  outcome,
  passedEvent,
  pdfOfSize,
  releasedCopy,
  tally,
  tripRecord,
  withLongRoute,
} from '../support/samples';

// The caps: a server that needs more heap dies, and a test that needs more time fails.
const HEAP_MB = 512;
vi.setConfig({ testTimeout: 180_000 });
afterAll(cleanUp);

const DATA_DIR = scratchFolder();
const server = await startProcess({ DATA_DIR, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
const office = await server.signIn('dispatcher@demo.example');
const [{ id: permitId }] = ok(await office.get('/permits'));
const { draft } = ok(await office.get(`/permits/${permitId}/draft`));
const newPath = async () => `/permits/${ok(await office.post('/permits')).id}`;

/** Sends a body that never ends, until the server answers. */
function sendForever(method: string, path: string, start: string, headers: Record<string, string>) {
  const filler = Buffer.alloc(2 ** 20, ' ');
  const body = Readable.from(
    (function* () {
      for (yield start; ;) yield filler;
    })(),
  );
  const options = {
    method,
    agent: false,
    headers: { authorization: `Bearer ${office.token}`, connection: 'keep-alive', ...headers },
  };
  return new Promise((resolve, reject) => {
    const sending = request(`${server.url}/api/v1${path}`, options, async (answer) => {
      body.unpipe();
      resolve(`${answer.statusCode} ${((await json(answer)) as any).code}`);
      sending.destroy();
    });
    body.pipe(sending.on('error', reject));
  });
}

test('a document of 100 MB is stored while other requests are answered', async () => {
  let isStored = false;
  const path = `/permits/${permitId}/documents/full?kind=own&fileName=a.pdf`;
  const upload = office.put(path, pdfOfSize(LIMITS.documentBytes)).finally(() => (isStored = true));
  let answered = 0;
  for (; !isStored; answered++) ok(await office.get('/me'));
  expect(ok(await upload).sizeBytes).toBe(LIMITS.documentBytes);
  expect(answered).toBeGreaterThan(3);
});

test('larger bodies are refused, announced or not, and leave no file', async () => {
  const files = () => readdirSync(join(DATA_DIR, 'files'), { recursive: true }).sort();
  const before = files();
  const form = '--x\r\ncontent-disposition: form-data; name="file"; filename="a.gpx"\r\n\r\n';
  const bodies = [
    [
      'PUT',
      `/permits/${permitId}/documents/big?kind=own&fileName=a.pdf`,
      '%PDF-',
      'application/pdf',
    ],
    ['POST', '/permits/from-pdf', '%PDF-', 'application/pdf'],
    ['POST', '/route-files', form, 'multipart/form-data; boundary=x'],
    ['PUT', `/permits/${permitId}/draft`, '{', 'application/json'],
    ['POST', '/trips', '{', 'application/json'],
  ];
  for (const [method, path, start, type] of bodies) {
    for (const length of [{}, { 'content-length': String(1e12) }]) {
      const answer = await sendForever(method, path, start, { 'content-type': type, ...length });
      expect(`${path} ${answer}`).toBe(`${path} 413 tooLarge`);
    }
  }
  expect(files()).toEqual(before);
});

test('200,000 points with 5,000 conditions are released and served', async () => {
  const id = await releasedCopy(office, permitId, (copy) =>
    withLongRoute(copy, LIMITS.routePoints, LIMITS.conditions),
  );
  const { routePoints, conditions } = ok(await office.get(`/permits/${id}/bundle`));
  expect([routePoints.length, conditions.length]).toEqual([LIMITS.routePoints, LIMITS.conditions]);
});

test('a draft past a limit is refused, and the saved one stays', async () => {
  const path = `${await newPath()}/draft`;
  const save = async (draft) => outcome(await office.put(path, { version: 1, draft }));
  const [{ route }] = withLongRoute(draft, LIMITS.routePoints / 2 + 1, 0).parts;
  expect(await save({ ...draft, parts: draft.parts.map((part) => ({ ...part, route })) })).toBe(
    '422 tooMany',
  );
  expect(await save(withLongRoute(draft, 100, LIMITS.conditions + 1))).toBe('400 invalid');
  // The most items that fit in a body, each of them wrong.
  const rubbish = { ...route.legs[0], points: Array(10_000_000).fill({}) };
  expect(
    await save({ ...draft, parts: [{ ...draft.parts[0], route: { ...route, legs: [rubbish] } }] }),
  ).toBe('413 tooLarge');
  expect(await save({ ...draft, conditions: Array(200_000).fill({}) })).toBe('400 invalid');
  expect(await save(draft)).toBe('200');
});

test('parts, via points, axles and the text of a condition are taken up to their limits', async () => {
  const [part] = draft.parts;
  const [via] = part.route.vias;
  const leg = { kind: 'freehand', points: [via, via], confirmed: true };
  const drafts = {
    parts: (count) => ({
      parts: Array.from({ length: count }, (_, at) => ({
        ...part,
        id: `p${at}`,
        route: { vias: [], legs: [] },
      })),
    }),
    viaPoints: (count) => ({
      parts: [
        { ...part, route: { vias: Array(count).fill(via), legs: Array(count - 1).fill(leg) } },
      ],
    }),
    axles: (count) => ({
      parts: [{ ...part, vehicle: { axles: Array(count).fill(part.vehicle.axles[0]) } }],
    }),
    conditionChars: (count) => ({
      conditions: [{ ...draft.conditions[0], text: 'ü'.repeat(count) }],
    }),
  };
  for (const [name, partOf] of Object.entries(drafts)) {
    const path = `${await newPath()}/draft`;
    const save = async (count: number) =>
      outcome(await office.put(path, { version: 1, draft: { ...draft, ...partOf(count) } }));
    const limit = LIMITS[name];
    const answers = [await save(50 * limit), await save(limit + 1), await save(limit)];
    expect([name, ...answers]).toEqual([name, '400 invalid', '400 invalid', '200']);
  }
});

test('notes, events, contacts and documents are taken up to their limits', async () => {
  const path = await newPath();
  const notes = (length: number) =>
    office.put(`${path}/notes`, { base: '', value: 'ü'.repeat(length) });
  const events = (length: number) =>
    office.post(
      '/trips',
      tripRecord(permitId, { events: Array.from({ length }, (_, seq) => passedEvent(seq)) }),
    );
  for (const [send, limit] of [
    [notes, LIMITS.notesChars],
    [events, LIMITS.tripEventsPerRecord],
  ] as const) {
    expect(outcome(await send(limit + 1))).toBe('400 invalid');
    ok(await send(limit));
  }

  const contact = (id: string) =>
    office.put(`${path}/contacts/${id}`, {
      base: null,
      value: { id, role: '', label: '', phone: '+4930123456' },
    });
  const document = (id: string) =>
    office.put(`${path}/documents/${id}?kind=own&fileName=a.pdf`, pdfOfSize(99));
  for (const [add, limit] of [
    [contact, LIMITS.contacts],
    [document, LIMITS.documents],
  ] as const) {
    const answers = await Promise.all(Array.from({ length: limit + 5 }, (_, at) => add(`n${at}`)));
    expect(tally(answers)).toEqual({ 200: limit, '422 tooMany': 5 });
  }
});
