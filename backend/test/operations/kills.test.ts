import { createHash, randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { cleanUp, scratchFolder, startProcess } from '../support/process';
import { ok, passedEvent, pdfOfSize, tripRecord } from '../support/samples';

/** `npm run test:cluster` asks for twenty. */
const KILLS = Number(process.env.TEST_KILLS ?? 2);
const md5Of = (bytes: Buffer) => createHash('md5').update(bytes).digest('hex');

afterAll(cleanUp);

test(
  `nothing acknowledged is lost in ${KILLS} kills`,
  { timeout: 60_000 * (KILLS + 2) },
  async () => {
    const DATA_DIR = scratchFolder();
    let server = await startProcess({ DATA_DIR });
    const { token } = await server.signIn('dispatcher@demo.example');
    const [{ id: permitId }] = ok(await server.as(token).get('/permits'));
    const trip = tripRecord(permitId);
    const acknowledged = { events: [] as number[], files: new Map<string, string>() };
    const drafts: string[] = [];
    let seq = 0;

    for (let round = 0; round < KILLS; round++) {
      const office = server.as(token);
      const { id } = ok(await office.post('/permits'));
      drafts.push(id);
      let uploads = 0;
      async function upload() {
        const path = `/permits/${id}/documents/${randomUUID()}`;
        const bytes = pdfOfSize(1_000_000);
        ok(await office.put(`${path}?kind=own&fileName=a.pdf`, bytes));
        acknowledged.files.set(path, md5Of(bytes));
        // The other writers are in mid-request, at another point in each round.
        if (++uploads === 3) setTimeout(() => server.child.kill('SIGKILL'), (round * 7) % 50);
      }
      async function sync() {
        const version = seq++;
        ok(await office.post('/trips', { ...trip, version, events: [passedEvent(version)] }));
        acknowledged.events.push(version);
      }
      const ends = await Promise.allSettled(
        [upload, upload, upload, sync, sync].map(async (write) => {
          for (;;) await write();
        }),
      );
      // What fetch throws for a lost connection. A refusal would be a plain Error.
      for (const end of ends) expect(end).toMatchObject({ reason: { name: 'TypeError' } });
      await server.stop('SIGKILL');
      server = await startProcess({ DATA_DIR });
    }

    const office = server.as(token);
    const { events } = ok(await office.get(`/trips/${trip.id}`));
    expect(events.map((event) => event.seq)).toEqual(expect.arrayContaining(acknowledged.events));
    const stored = new Map<string, string>();
    for (const id of drafts) {
      for (const document of ok(await office.get(`/permits/${id}`)).documents) {
        const path = `/permits/${id}/documents/${document.id}`;
        stored.set(path, md5Of((await office.get(path)).rawPayload));
        expect(stored.get(path)).toBe(document.md5);
      }
    }
    expect(acknowledged.files.size).toBeGreaterThanOrEqual(3 * KILLS);
    expect(Object.fromEntries(stored)).toMatchObject(Object.fromEntries(acknowledged.files));
  },
);
