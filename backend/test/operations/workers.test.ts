import { afterAll, expect, test, vi } from 'vitest';
import { ApiError } from '../../src/errors';
import { stopTasks } from '../../src/workers/pool';
import { tasksOf } from '../../src/workers/tasks';
import { inCompanysTurn, servedCompany } from '../../src/workers/turns';

vi.setConfig({ testTimeout: 60_000 });
afterAll(stopTasks);

const run = (wants: string) =>
  tasksOf<any>('../test/support/greedy.task', 'slow')('default', wants);
const REFUSED = { status: 413, code: 'tooLarge' };

test('a task that runs past two minutes is stopped, and the next one runs', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const refused = expect(run('time')).rejects.toMatchObject(REFUSED);
  await vi.advanceTimersByTimeAsync(120_000);
  vi.useRealTimers();
  await refused;
  expect(await run('nothing')).toBe('done');
});

test("a company's backlog neither holds up another company nor grows without end", async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const asBusy = () => servedCompany.run('busy', () => inCompanysTurn('long', () => slow));
  const backlog = Array.from({ length: 200 }, asBusy);
  expect(await servedCompany.run('other', () => run('nothing'))).toBe('done');
  await expect(asBusy()).rejects.toMatchObject({ status: 429, details: { retryAfterS: 10 } });
  finish('late');
  expect(new Set(await Promise.all(backlog))).toEqual(new Set(['late']));
});

test("a company's brief tasks wait for none of its long ones, and bring their refusals whole", async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  await servedCompany.run('printing', async () => {
    const backlog = Array.from({ length: 4 }, () => inCompanysTurn('long', () => slow));
    const saving = { sent: Buffer.from(`{"version": "${'1'.repeat(500_000)}"}`), stored: '' };
    const refusal = await tasksOf<any>('services/draft.task', 'json')('prepareSave', saving).catch(
      (error) => error,
    );
    expect(refusal).toBeInstanceOf(ApiError);
    expect(refusal).toMatchObject({
      status: 400,
      message: expect.stringContaining('body.version'),
    });
    finish();
    await Promise.all(backlog);
  });
});

test.each(['buffers', 'heap'])('a task that outgrows its %s is stopped', async (memory) => {
  await expect(run(memory)).rejects.toMatchObject(REFUSED);
  expect(await run('nothing')).toBe('done');
});
