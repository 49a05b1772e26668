import { buildApp } from './app';
import { MINUTE_MS, systemClock } from './clock';
import type { Config } from './config';
import type { Context } from './context';
import { openLoadedRegion } from './loaded-region';
import { createFirstAccounts, createRegionDemo } from './seed/first-start';
import { STAND_IN_PASSWORD } from './seed/stand-in-accounts';
import { keepHouse } from './services/housekeeping.service';
import { loadSigningKey } from './services/session.service';
import { sweepFiles } from './services/sweep.service';
import { openStandIn } from './stand-in';
import { openStores, upgradeSchema } from './stores';
import { stopTasks } from './workers/pool';
import { withoutThreads } from './workers/tasks';

const HOUSEKEEPING_INTERVAL_MS = 10 * MINUTE_MS;
const SWEEP_INTERVAL_MS = 360 * MINUTE_MS;
/** How long requests under way may take to finish when the server is stopped. */
const GRACE_MS = 5_000;

async function listen(context: Context, closeStores: () => Promise<unknown>) {
  const app = buildApp(context);
  const { host, port } = context.config;
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await closeStores();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Set PORT to another.`);
  });
  const logFailure = (error: Error) => app.log.error({ err: error.cause ?? error });
  const timers = [
    setInterval(() => keepHouse(context).catch(logFailure), HOUSEKEEPING_INTERVAL_MS),
    setInterval(() => sweepFiles(context).catch(logFailure), SWEEP_INTERVAL_MS),
  ];

  let stopping: Promise<void> | undefined;
  async function stop() {
    timers.forEach(clearInterval);
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    await Promise.all([stopTasks(), closeStores()]);
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  console.log(`Listening on ${address}`);
}

export async function serve(config: Config) {
  const region = await openLoadedRegion(config, console.log);
  const { db, files, close } = await openStores(config);
  await upgradeSchema(db, config, console.log);
  const signingKey = await loadSigningKey(db);
  const context = { config, clock: systemClock, db, files, region, signingKey };

  const accounts = await createFirstAccounts(context);
  if (accounts.length > 0) console.log('Accounts created. Their passwords are shown only now:');
  for (const { user, password } of accounts) console.log(`  ${user.email.padEnd(26)}${password}`);
  await withoutThreads(() => createRegionDemo(context)).catch((error: Error) =>
    console.log(`No demo permit was made in ${region.name}: ${error.message}`),
  );
  await listen(context, () => Promise.all([close(), region.close()]));
}

export async function serveStandIn(config: Config) {
  // Its passwords are public, so it never listens beyond this machine.
  const local = { ...config, host: '127.0.0.1', databaseUrl: undefined, s3: undefined };
  const { context, close } = await openStandIn(local, console.log);
  console.log(`Nothing is saved. Sign in as dispatcher@demo.example with ${STAND_IN_PASSWORD}.`);
  await listen(context, close);
}
