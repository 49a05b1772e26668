import { formatPermitId } from '@otn/domain';
import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock';
import { startTestServer } from '../support';
import {
  newCompany,
  ok,
  outcome,
  pdfOfSize,
  releasedCopy,
  revise,
  share,
  tally,
  tripRecord,
} from '../support/samples';

const { context, permitId: demoId, signIn } = await startTestServer();
let owner, guest, account: [string, string], permitId: string, path: string;

beforeEach(async () => {
  owner = await signIn('dispatcher');
  account = await newCompany(await signIn('operator'));
  guest = await signIn(...account);
  permitId = await releasedCopy(owner, demoId);
  path = `/permits/${permitId}`;
});

const newCode = async () => ok(await owner.post(`${path}/share`)).code as string;
const redeem = (code: string, who = guest, id = permitId) =>
  who.post('/permits/redeem', { code, permitId: id });
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function later(ms: number) {
  context.clock.advance(ms);
  guest = await signIn(...account);
}

test('a code gives one permit and its later revisions, however it is typed', async () => {
  const code = await newCode();
  expect(code).toMatch(/^\d{6}$/);
  ok(
    await redeem(
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
      guest,
      formatPermitId(permitId).toLowerCase(),
    ),
  );
  ok(await revise(owner, permitId));
  expect(ok(await guest.get('/permits'))).toMatchObject([
    { id: permitId, status: 'ready', shared: true, revision: 2 },
  ]);
  expect(ok(await owner.get(`${path}/sharing`))).toMatchObject({
    codes: [{ code, usesLeft: 9 }],
    holders: [{ email: account[0], companyName: 'Other' }],
  });
});

test('a code works only with its own permit, and for 24 hours', async () => {
  const code = await newCode();
  expect(outcome(await redeem(code, guest, demoId))).toBe('422 wrongCode');
  expect(outcome(await redeem(code, guest, 'ZZZZZZZZZ'))).toBe('404 unknownPermit');
  await later(24 * HOUR_MS - MINUTE_MS);
  expect(outcome(await redeem(code))).toBe('200');
  await later(MINUTE_MS);
  expect(outcome(await redeem(code))).toBe('410 expiredCode');
});

test('five wrong attempts lock for 15 minutes, also when sent at once', async () => {
  const code = await newCode();
  const answers = await Promise.all(Array.from({ length: 12 }, () => redeem(otherThan(code))));
  expect(tally(answers)).toEqual({ '422 wrongCode': 5, '429 locked': 7 });
  await later(14 * MINUTE_MS);
  expect(outcome(await redeem(code))).toBe('429 locked');
  await later(MINUTE_MS);
  expect(outcome(await redeem(code))).toBe('200');
});

test('twenty simultaneous redemptions give exactly ten', async () => {
  const operator = await signIn('operator');
  const guests = await Promise.all(
    Array.from({ length: 20 }, async () => signIn(...(await newCompany(operator)))),
  );
  const code = await newCode();
  const answers = await Promise.all(guests.map((who) => redeem(code, who)));
  expect(tally(answers)).toEqual({ 200: 10, '410 expiredCode': 10 });
  const { codes, holders } = ok(await owner.get(`${path}/sharing`));
  expect([codes.length, holders.length]).toEqual([0, 10]);
});

test("a holder's notes and files stay their own, and the owner's notes the owner's", async () => {
  ok(await owner.put(`${path}/notes`, { base: '', value: 'Price: 4,000' }));
  await share(owner, guest, permitId);
  expect(
    (await guest.get(`${path}/bundle`)).body + (await guest.get('/permits')).body,
  ).not.toContain('Price');
  ok(await guest.put(`${path}/notes`, { base: '', value: 'Mine' }));
  const file = ok(await guest.put(`${path}/documents/mine?kind=own&fileName=a.pdf`, pdfOfSize(99)));
  expect(file.personal).toBe(true);

  const seen = ok(await owner.get(path));
  expect([seen.permit.notes, seen.documents.length]).toEqual(['Price: 4,000', 2]);
  expect(outcome(await owner.get(`${path}/documents/mine`))).toBe('404 notFound');
  const copy = ok(await owner.post(`${path}/duplicate`));
  expect(ok(await owner.get(`/permits/${copy.id}`)).documents).toHaveLength(1);
  expect(ok(await guest.get(path)).permit.notes).toBe('Mine');
  expect(outcome(await guest.delete(`${path}/documents/mine?confirmName=a.pdf`))).toBe('204');
});

test('a revoked holder needs a new code, but still hands in their trip', async () => {
  const code = await share(owner, guest, permitId);
  ok(await owner.delete(`${path}/sharing/holders/${ok(await guest.get('/me')).id}`));
  expect(outcome(await guest.get(`${path}/bundle`))).toBe('404 notFound');
  expect(ok(await guest.get('/permits'))).toEqual([]);
  expect(outcome(await redeem(code))).toBe('410 expiredCode');
  expect(outcome(await guest.post('/trips', tripRecord(permitId)))).toBe('204');
  expect(outcome(await redeem(await newCode()))).toBe('200');
});

test('a revoked code stops working, and a draft has no codes', async () => {
  const code = await newCode();
  ok(await owner.delete(`${path}/sharing/codes/${code}`));
  expect(outcome(await redeem(code))).toBe('410 expiredCode');
  const draft = ok(await owner.post('/permits'));
  expect(outcome(await owner.post(`/permits/${draft.id}/share`))).toBe('409 notReleased');
});

test('a waiting holder is pushed the changes to their permit, and no others', async () => {
  await share(owner, guest, permitId);
  const { cursor } = ok(await guest.get('/push'));
  const waiting = guest.get(`/push?cursor=${cursor}`).then(ok);
  ok(await owner.post('/permits'));
  ok(await owner.post(`${path}/withdraw`));
  const pushed = await waiting;
  expect(pushed.messages).toEqual([{ type: 'permitChanged', permitId }]);
  expect(ok(await guest.get(`/push?cursor=${cursor}`))).toEqual(pushed);
});
