import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packagePath } from '../../src/paths';

const children = new Set<ChildProcess>();
const folders: string[] = [];

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'otn-test-')));
  return folders.at(-1)!;
}

async function end(child: ChildProcess, signal: NodeJS.Signals) {
  if (children.has(child) && child.kill(signal)) await once(child, 'exit');
}

/** Ends the processes and removes the folders that this module has made. */
export async function cleanUp() {
  await Promise.all([...children].map((child) => end(child, 'SIGKILL')));
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

const ENTRIES = {
  source: ['--import', 'tsx', 'backend/src/cli.ts'],
  bundle: ['dist/server/cli.js'],
};
type From = keyof typeof ENTRIES;

/** The command, with no setting but those given. */
function launch(args: string[], settings: Record<string, string>, from: From = 'source') {
  const child = spawn(process.execPath, [...ENTRIES[from], ...args], {
    cwd: packagePath(''),
    env: { PATH: process.env.PATH, PORT: '0', AWS_EC2_METADATA_DISABLED: 'true', ...settings },
  });
  children.add(child.on('exit', () => children.delete(child)));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, output: () => output };
}

export async function runCommand(
  args: string[],
  settings: Record<string, string> = {},
  from?: From,
) {
  const { child, output } = launch(args, settings, from);
  const [status] = await once(child, 'close');
  return { status: status as number, output: output() };
}

export function httpClient(url: string, token?: string) {
  const call = (method: string) => async (path: string, payload?: unknown) => {
    const isJson = payload !== undefined && !(payload instanceof Uint8Array);
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : (payload as Uint8Array<ArrayBuffer> | undefined),
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return { statusCode: response.status, rawPayload, json: () => JSON.parse(String(rawPayload)) };
  };
  return { token, get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

export async function startProcess(settings: Record<string, string>, from?: From) {
  const { child, output } = launch(['serve'], settings, from);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /Listening on (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    child.on('close', () => reject(new Error(`The server did not start:\n${output()}`)));
  });
  /** By e-mail address, as printed at the first start. */
  const passwords: Record<string, string> = Object.fromEntries(
    [...output().matchAll(/^ {2}(\S+@\S+) +(\S+)$/gm)].map((match) => match.slice(1)),
  );
  return {
    url,
    child,
    output,
    passwords,
    as: (token?: string) => httpClient(url, token),
    async signIn(email: string, password = passwords[email]) {
      const answer = await httpClient(url).post('/auth/login', { email, password });
      if (answer.statusCode !== 200)
        throw new Error(`${email} cannot sign in: ${answer.rawPayload}`);
      return httpClient(url, answer.json().accessToken);
    },
    stop: (signal: NodeJS.Signals = 'SIGTERM') => end(child, signal),
  };
}
