import { readdirSync } from 'node:fs';

export const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/**
 * The folders of `frontend/src`, and those inside its layers. Each may import only the ones after
 * it, so no two import each other. A folder that is not named comes first.
 */
const ORDER = {
  '': 'providers features runtime data api store components i18n locales theme lib config',
  'features/': `office editor settings home auth simulation navigation drive cover-sheet contacts
    documents vehicle permit-detail sharing trip conditions offline outbox permits search map voice`,
  'runtime/': 'startup navigation simulation trip positions speech',
  'data/': 'sync account offline permits outbox files',
  'components/': 'forms ui',
};

const FRONTEND = ['@otn/frontend', '**/frontend/**', '@/**'];
const BACKEND = ['@otn/backend', '**/backend/**'];
const VOICE = ['@otn/voice', '**/voice/src/**'];
const GUIDANCE = ['@otn/guidance', '**/guidance/src/**'];
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', 'node:*'];

const restrict = (files, rule, ...options) => ({
  files,
  ignores: TESTS,
  rules: { [rule]: ['error', ...options] },
});
const forbid = (files, ...patterns) => restrict(files, 'no-restricted-imports', { patterns });

const packages = (...groups) => ({
  group: groups.flat(),
  message: 'Imports run one way: frontend, backend → voice → guidance → domain.',
});

function foldersOf(parent) {
  const named = ORDER[parent].split(/\s+/);
  const unnamed = readdirSync(`${import.meta.dirname}/frontend/src/${parent}`).filter(
    (name) => !named.includes(name),
  );
  return [...unnamed, ...named].map((name) => parent + name);
}

/** The rules for each folder inside `parent`, which may import nothing of `above` either. */
const layered = (parent, above = []) =>
  foldersOf(parent).flatMap((folder, index, folders) => {
    const before = [...above, ...folders.slice(0, index)];
    if (`${folder}/` in ORDER) return layered(`${folder}/`, before);
    const upwards = {
      regex: `^@/(${[...before, folder].join('|')})(/|$)`,
      message: 'Imports run down the order in eslint.imports.js, and are relative within a folder.',
    };
    const outwards = (regex) => ({ regex, message: 'Import another folder by its @/ path.' });
    return [
      forbid(
        [`frontend/src/${folder}/**`],
        packages(BACKEND),
        upwards,
        outwards('^[.][.]/[.][.]/'),
      ),
      forbid([`frontend/src/${folder}/*`], packages(BACKEND), upwards, outwards('^[.][.]/')),
    ];
  });

const TIMERS = ['setTimeout', 'setInterval'];

export const importRules = [
  forbid(['frontend/app/**'], packages(BACKEND)),
  ...layered(''),
  forbid(['backend/src/**'], packages(FRONTEND)),
  forbid(['packages/voice/src/**'], packages(FRONTEND, BACKEND, PLATFORM)),
  forbid(['packages/guidance/src/**'], packages(FRONTEND, BACKEND, VOICE, PLATFORM)),
  forbid(['packages/domain/src/**'], packages(FRONTEND, BACKEND, VOICE, GUIDANCE, PLATFORM)),
  restrict(
    ['packages/{guidance,voice}/src/**'],
    'no-restricted-globals',
    ...TIMERS,
    'Date',
    'performance',
    'fetch',
  ),
  restrict(
    // A simulation runs only while it is on screen.
    ['frontend/src/{data,api,store}/**', 'frontend/src/runtime/!(simulation)/**'],
    'no-restricted-globals',
    ...TIMERS.map((name) => ({
      name,
      message: 'It stands still on a locked phone: use lib/scheduler.',
    })),
  ),
];
