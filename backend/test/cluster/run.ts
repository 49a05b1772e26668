// Starts a real PostgreSQL and a real S3 server (SeaweedFS) on loopback, runs the API tests and
// the fault tests on them, and stops them. Arguments are passed on to vitest.
import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { packagePath } from '../../src/paths';

const SUITES = [
  'api',
  'cluster',
  'operations/command',
  'operations/kills',
  'maps/api',
  'maps/search',
  'papers/endpoints',
];
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** On the PATH, or where Debian puts it, or else installed from conda-forge. */
function findProgram(name: string, condaPackage: string) {
  const conda = join(tmpdir(), `otn-${condaPackage}-${process.getuid!()}`);
  const debian = fs.existsSync(DEBIAN_POSTGRES) ? fs.readdirSync(DEBIAN_POSTGRES) : [];
  const found = [
    ...process.env.PATH!.split(delimiter),
    ...debian.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
    join(conda, 'bin'),
  ].find((folder) => fs.existsSync(join(folder, name)));
  if (found) return join(found, name);
  const install = ['create', '-y', '-q', '-p', conda, '-c', 'conda-forge', condaPackage];
  if (spawnSync('micromamba', install, { stdio: 'inherit' }).status !== 0) {
    throw new Error(`Put ${name} (${condaPackage}) or micromamba on the PATH.`);
  }
  return join(conda, 'bin', name);
}

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

const dir = fs.mkdtempSync(join(tmpdir(), 'otn-cluster-'));
const secret = randomBytes(16).toString('hex');
const running: { child: ChildProcess; signal: NodeJS.Signals }[] = [];

async function start(program: string, args: string[], ready: string, signal, user = {}) {
  const logFile = join(dir, `${running.length}.log`);
  const log = fs.openSync(logFile, 'a');
  const child = spawn(program, args, { cwd: dir, stdio: ['ignore', log, log], ...user });
  running.push({ child, signal });
  for (let tries = 0; !fs.readFileSync(logFile, 'utf8').includes(ready); tries++) {
    if (child.exitCode !== null || tries > 600) {
      throw new Error(`${program} did not start:\n${fs.readFileSync(logFile)}`);
    }
    await sleep(200);
  }
}

async function startPostgres(port: number) {
  const initdb = findProgram('initdb', 'postgresql');
  // PostgreSQL refuses to run as root.
  const user = process.getuid!() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (user) fs.chownSync(dir, user.uid, user.gid);
  fs.writeFileSync(join(dir, 'password'), secret);
  const setUp = '-D pg -U test -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync';
  execFileSync(initdb, setUp.split(' '), { cwd: dir, ...user });
  const args = ['-D', 'pg', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '200'];
  await start(join(initdb, '../postgres'), args, 'ready to accept', 'SIGQUIT', user);
  return `postgres://test:${secret}@127.0.0.1:${port}`;
}

async function startS3(ports: number[]) {
  const credentials = [{ accessKey: 'test', secretKey: secret }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  fs.writeFileSync(join(dir, 's3.json'), JSON.stringify({ identities }));
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', `-dir=${dir}`],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...['-volume.max=1000', '-master.volumeSizeLimitMB=256'],
    ...['s3', 'filer'].map((part) => `-${part}.localSocket=${join(dir, `${part}.sock`)}`),
    ...['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
      `-${part}.port=${ports[2 * index]}`,
      `-${part}.port.grpc=${ports[2 * index + 1]}`,
    ]),
  ];
  const weed = findProgram('weed', 'seaweedfs');
  await start(weed, ['server', ...flags], 'Start Seaweed S3 API Server', 'SIGKILL');
  return `http://127.0.0.1:${ports[0]}`;
}

// An interrupt reaches vitest too, and the servers are stopped once it has ended.
process.on('SIGINT', () => {});
try {
  const [postgresPort, ...s3Ports] = await freePorts(9);
  const env = {
    ...process.env,
    TEST_POSTGRES_URL: await startPostgres(postgresPort!),
    TEST_S3_URL: await startS3(s3Ports),
    TEST_S3_SECRET: secret,
    TEST_KILLS: '20',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
  const wanted = process.argv.slice(2);
  const args = wanted.length > 0 ? wanted : SUITES.map((suite) => `backend/test/${suite}`);
  const vitest = packagePath('node_modules/vitest/vitest.mjs');
  const { status } = spawnSync(process.execPath, [vitest, 'run', ...args], {
    env,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  for (const { child, signal } of running) if (child.kill(signal)) await once(child, 'exit');
  fs.rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
}
