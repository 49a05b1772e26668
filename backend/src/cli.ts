#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { readConfig } from './config';

const config = () => readConfig(process.env);

const SETTINGS = `
Settings, from the environment:
  PORT, HOST            where to listen (3000 on 127.0.0.1)
  DATA_DIR              the data folder (./data)
  REGION                .osm.pbf files or URLs with commas between, or a built region's folder
                        (the loaded region, or a practice one)
  DATABASE_URL          PostgreSQL in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION
                        an S3-compatible store in place of the data folder
  VALHALLA_URL          Valhalla's HTTP service in place of the built-in router
  TILES_FILE            a Shortbread PMTiles file in place of the region's own map
  TRUST_PROXY           the addresses of reverse proxies
  CORS_ORIGINS          other origins that may call the API
  LOG_LEVEL             silent, error, warn or info (warn)`;

program
  .name('oversize-nav')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS);

// Each command loads its code when it runs, so that --help answers at once.
program
  .command('serve', { isDefault: true })
  .description('serve the website, the app and the API (the default)')
  .action(async () => (await import('./serve')).serve(config()));

program
  .command('stand-in')
  .description('serve from memory, on loopback, with known accounts and a movable clock')
  .action(async () => (await import('./serve')).serveStandIn(config()));

program
  .command('load-region <files-or-urls...>')
  .description('build routing, map and search from .osm.pbf extracts, for use from the next start')
  .action(async (sources: string[]) => {
    const { name, folder } = await (
      await import('./loaded-region')
    ).loadRegion(config(), sources, console.log);
    console.log(`${name} is built in ${folder}, and is served from the next start.`);
  });

program
  .command('reset-password <email>')
  .description('print a new password for an account, and sign it out everywhere')
  .action(async (email: string) => (await import('./maintenance')).resetPassword(config(), email));

program
  .command('backup <folder>')
  .description('write all data and documents into a new folder')
  .action(async (folder: string) => (await import('./maintenance')).backUp(config(), folder));

program
  .command('restore <folder>')
  .description('load a backup into a new data folder or database')
  .action(async (folder: string) => (await import('./maintenance')).restore(config(), folder));

// The data folder and its backups hold password hashes and the signing key.
process.umask(0o077);

await program.parseAsync().catch(({ message, cause }: Error) => {
  // A failed query's own message is only its SQL.
  const own = message.startsWith('Failed query') ? 'The database failed.' : message;
  program.error(cause instanceof Error ? `${own} (${cause.message})` : own);
});
