// npm runs `prepare` after every install in a checkout too, where nothing should be built.
import { execSync } from 'node:child_process';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
// npm sets this while it installs the clone that it makes for a git URL.
const isFromGit = '_PACOTE_NO_PREPARE_' in process.env;

/**
 * The builds report on stderr, since scripts read the tarball's name from stdout.
 * @param {string} command
 */
const run = (command) => execSync(command, { stdio: ['ignore', 2, 2] });

// npm passes --global on to that install, which then fetches none of the build tools.
if (isFromGit && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot build this with --global. Use: npm install -g "$(npm pack -s git+URL)"',
  );
  process.exit(1);
}

if (isPacking || isFromGit) {
  run('npm run build:server');
  run('npm run build:web');
}
