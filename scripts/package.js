// npm's `prepare`. It also runs after every install in a checkout, where nothing should be built.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer, buildWeb, install, root } from './prepare.js';

const { env } = process;
const isPacking = ['pack', 'publish'].includes(env.npm_command ?? '');
// npm sets this while it installs the clone that it makes for a git URL.
const isFromGit = '_PACOTE_NO_PREPARE_' in env;
const place = join(
  env.npm_config_global_prefix ?? '',
  'lib/node_modules',
  `${env.npm_package_name}`,
);
const isLinked = existsSync(place) && realpathSync(place) === root;

// Under --global, npm links its temporary clone where the package is about to be unpacked.
// `bundleDependencies` makes it unpack nothing else there meanwhile.
if (isFromGit && isLinked) {
  unlinkSync(place);
  mkdirSync(place);
}

if (isPacking || isFromGit || isLinked) {
  delete env.npm_config_global;
  delete env.npm_config_location;
  install();
  buildServer();
  buildWeb();
}
