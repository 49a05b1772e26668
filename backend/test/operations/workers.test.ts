import { afterAll, expect, test, vi } from 'vitest';
import { runTask, stopTasks } from '../../src/workers/pool';

vi.setConfig({ testTimeout: 60_000 });
afterAll(stopTasks);

const run = (wants: string) => runTask('../test/support/greedy.task', wants as never);
const REFUSED = { status: 413, code: 'tooLarge' };

test('a task that runs past two minutes is stopped, and the next one runs', async () => {
  const soon = AbortSignal.timeout(1_500);
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(soon);
  await expect(run('time')).rejects.toMatchObject(REFUSED);
  expect(timeout).toHaveBeenCalledWith(120_000);
  expect(await run('nothing')).toBe('done');
});

test('a task that outgrows its memory is stopped, and the next one runs', async () => {
  await expect(run('memory')).rejects.toMatchObject(REFUSED);
  expect(await run('nothing')).toBe('done');
});
