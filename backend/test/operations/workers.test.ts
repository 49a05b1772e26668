import { afterAll, expect, test, vi } from 'vitest';
import { runTask, stopTasks } from '../../src/workers/pool';

vi.setConfig({ testTimeout: 60_000 });
afterAll(stopTasks);

const run = (wants: string) => runTask('../test/support/greedy.task', wants as never);
const REFUSED = { status: 413, code: 'tooLarge' };

test('a task that runs past two minutes is stopped, and the next one runs', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const running = run('time');
  vi.advanceTimersByTime(120_000);
  vi.useRealTimers();
  await expect(running).rejects.toMatchObject(REFUSED);
  expect(await run('nothing')).toBe('done');
});

test.each(['buffers', 'heap'])('a task that outgrows its %s is stopped', async (memory) => {
  await expect(run(memory)).rejects.toMatchObject(REFUSED);
  expect(await run('nothing')).toBe('done');
});
