import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Runs the stand-in from source, on a free port. The phone's tests use it too. */
export async function spawnStandIn(root: string, env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/cli.ts', 'stand-in'], {
    cwd: root,
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = new Promise((resolve) => child.once('exit', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /Listening on (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error('The stand-in did not start.')));
  });
  async function stop() {
    child.kill('SIGKILL');
    await ended;
  }
  return { url, stop };
}
