import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { ok, outcome } from '../support/samples';

const { signIn } = await startTestServer();

test("the company's number reaches current and new permits, and follows a change", async () => {
  const dispatcher = await signIn('dispatcher');
  const setPhone = (dispatchPhone) => dispatcher.patch('/company', { dispatchPhone });
  const phonesOf = async ({ id }) =>
    ok(await dispatcher.get(`/permits/${id}`)).contacts.map(({ phone }) => phone);
  const earlier = ok(await dispatcher.post('/permits'));

  expect(ok(await setPhone('0049 (0)30 / 555-0100')).dispatchPhone).toBe('+49305550100');
  const later = ok(await dispatcher.post('/permits'));
  expect([await phonesOf(earlier), await phonesOf(later)]).toEqual([
    ['+49305550100'],
    ['+49305550100'],
  ]);

  expect(outcome(await setPhone('030 5550199'))).toMatch(/^4\d\d/);
  ok(await setPhone('+49305550199'));
  expect(await phonesOf(later)).toEqual(['+49305550199']);
  ok(await setPhone(null));
  expect(await phonesOf(later)).toEqual([]);
});
