import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock';
import { auditEvents, sessions } from '../../src/db/schema/accounts';
import { keepHouse } from '../../src/services/housekeeping.service';
import { startTestServer } from '../support';
import { hasCluster } from '../support/cluster';
import { newCompany, ok, outcome, tally } from '../support/samples';

const { app, context, anonymous, client, signIn } = await startTestServer();
const advance = async (advanceMs: number) =>
  ok(await anonymous.post('/stand-in/clock', { advanceMs }));
const login = (email: string, password: string) =>
  anonymous.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });
const newAccount = async () => newCompany(await signIn('operator'));
const me = async ({ accessToken }) => outcome(await client(accessToken).get('/me'));

describe('signing in', () => {
  test('forgives case and spaces in the address, and gives away no hash', async () => {
    const { user } = ok(await login('  Driver@Demo.example ', 'demo-password'));
    expect(Object.keys(user).sort()).toEqual([
      'companyId',
      'email',
      'id',
      'language',
      'name',
      'role',
    ]);
  });

  test('answers an unknown address like a wrong password', async () => {
    const wrong = await login('driver@demo.example', 'wrong');
    expect(outcome(wrong)).toBe('401 credentials');
    expect((await login('nobody@demo.example', 'wrong')).body).toBe(wrong.body);
  });

  test('judges ten of twenty guesses at once, then locks that address out for 15 minutes', async () => {
    const [email, password] = await newAccount();
    const answers = await Promise.all(Array.from({ length: 20 }, () => login(email, 'wrong')));
    expect(tally(answers)).toEqual({ '401 credentials': 10, '429 locked': 10 });
    const locked = await login(email, password);
    expect(outcome(locked)).toBe('429 locked');
    expect(locked.headers['retry-after']).toBe(String(locked.json().retryAfterS));

    const request = {
      method: 'POST',
      url: '/api/v1/auth/login',
      payload: { email, password },
    } as const;
    const claimed = { 'x-forwarded-for': '127.0.0.2' };
    expect(outcome(await app.inject({ ...request, headers: claimed }))).toBe('429 locked');
    expect(outcome(await app.inject({ ...request, remoteAddress: '127.0.0.2' }))).toBe('200');
    await advance(15 * MINUTE_MS);
    expect(outcome(await login(email, password))).toBe('200');
  });

  test('refuses broken JSON as bad input', async () => {
    const answer = await anonymous.post('/auth/login', '{', { 'content-type': 'application/json' });
    expect(outcome(answer)).toBe('400 invalid');
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and neither kind stands in for the other', async () => {
    const tokens = ok(await login(...(await newAccount())));
    expect(await me({ accessToken: tokens.refreshToken })).toBe('401 unauthorized');
    expect(outcome(await refresh({ refreshToken: tokens.accessToken }))).toBe('401 unauthorized');
    await advance(14 * MINUTE_MS);
    expect(await me(tokens)).toBe('200');
    await advance(MINUTE_MS + 1000);
    expect(await me(tokens)).toBe('401 unauthorized');
    expect(await me(ok(await refresh(tokens)))).toBe('200');
  });

  test('a refresh token is good until its successor is used, and then ends the session', async () => {
    const first = ok(await login(...(await newAccount())));
    const [lost, second] = (await Promise.all([refresh(first), refresh(first)])).map(ok);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    ok(await refresh(lost));
    const third = ok(await refresh(second));
    expect(outcome(await refresh(first))).toBe('401 unauthorized');
    expect(outcome(await refresh(third))).toBe('401 unauthorized');
  });

  test('signing out ends that session at once, and no other', async () => {
    const account = await newAccount();
    const [tablet, phone] = [ok(await login(...account)), ok(await login(...account))];
    ok(await anonymous.post('/auth/logout', tablet));
    expect([await me(tablet), await me(phone)]).toEqual(['401 unauthorized', '200']);
  });

  test('a new password ends all other sessions', async () => {
    const [email, currentPassword] = await newAccount();
    const old = ok(await login(email, currentPassword));
    const change = (body) => client(old.accessToken).post('/me/password', body);
    const newPassword = 'Brücke über die Pegnitz';
    expect(outcome(await change({ currentPassword: 'no', newPassword }))).toBe('422 wrongPassword');
    expect(await me(ok(await change({ currentPassword, newPassword })))).toBe('200');
    expect(await me(old)).toBe('401 unauthorized');
    expect(outcome(await login(email, newPassword.normalize('NFD')))).toBe('200');
  });
});

describe('a company', () => {
  test('adds, resets and removes its users', async () => {
    const boss = await signIn(...(await newAccount()));
    const fields = { email: 'new_driver@other.example', name: 'New', role: 'driver' };
    const { user, password } = ok(await boss.post('/company/users', fields));
    expect(outcome(await boss.post('/company/users', fields))).toBe('409 emailTaken');
    const path = `/company/users/${user.id}`;
    expect(outcome(await boss.patch(path, { email: 'driver@demo.example' }))).toBe(
      '409 emailTaken',
    );
    expect(outcome(await boss.patch(path, { role: 'operator' }))).toBe('400 invalid');

    const before = ok(await login(user.email, password));
    for (let tries = 0; tries < 10; tries++) await login(user.email, 'forgotten');
    const reset = ok(await boss.post(`${path}/reset-password`));
    expect(await me(before)).toBe('401 unauthorized');
    const after = ok(await login(user.email, reset.password));

    ok(await boss.delete(path));
    expect(await me(after)).toBe('401 unauthorized');
    expect(outcome(await login(user.email, reset.password))).toBe('401 credentials');
    expect(outcome(await boss.post('/company/users', fields))).toBe('200');
  });

  test('keeps its last dispatcher', async () => {
    const boss = await signIn(...(await newAccount()));
    const path = `/company/users/${ok(await boss.get('/me')).id}`;
    expect(outcome(await boss.delete(path))).toBe('409 lastDispatcher');
    expect(outcome(await boss.patch(path, { role: 'driver' }))).toBe('409 lastDispatcher');
  });

  test('is let in up to and including the last day that the operator sets', async () => {
    const operator = await signIn('operator');
    const account = await newAccount();
    const boss = await signIn(...account);
    const path = `/operator/companies/${ok(await boss.get('/company')).id}`;
    ok(await operator.put(path, { name: 'Other', subscriptionEnd: null }));
    expect(ok(await boss.get('/company/subscription')).status).toBe('none');
    expect(outcome(await boss.get('/permits'))).toBe('403 subscription');

    const subscriptionEnd = context.clock.now().toISOString().slice(0, 10);
    ok(await operator.put(path, { name: 'Other', subscriptionEnd }));
    expect(outcome(await boss.get('/permits'))).toBe('200');
    await advance(DAY_MS);
    const subscription = ok(await (await signIn(...account)).get('/company/subscription'));
    expect(subscription).toEqual({ status: 'expired', subscriptionEnd });
  });
});

test('the operator is told whether writes are durable', async () => {
  expect(ok(await (await signIn('operator')).get('/operator/system'))).toMatchObject({
    database: hasCluster ? 'postgres' : 'embedded',
    durableWrites: hasCluster,
  });
});

test('security events are audited, without passwords', async () => {
  const [email, password] = await newAccount();
  await login(email, 'a-wrong-guess');
  ok(await login(email, password));
  const events = await context.db.select().from(auditEvents);
  expect(events).toContainEqual(
    expect.objectContaining({ type: 'signInFailed', address: '127.0.0.1', details: { email } }),
  );
  expect(JSON.stringify(events)).not.toMatch(new RegExp(`${password}|a-wrong-guess`));
});

test('a session unused for 90 days ends, and is cleared away', async () => {
  const tokens = ok(await login('driver@demo.example', 'demo-password'));
  await keepHouse(context);
  expect(await me(tokens)).toBe('200');
  await advance(91 * DAY_MS);
  expect(outcome(await refresh(tokens))).toBe('401 unauthorized');
  await keepHouse(context);
  expect(await context.db.$count(sessions)).toBe(0);
});
