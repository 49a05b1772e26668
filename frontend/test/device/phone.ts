import { createHash } from 'node:crypto';
import { fakeFileSystem } from './fake-disk';
import { exchange } from './network';

/** What a phone keeps while the app is not running. */
export const newDevice = (from?: any) => ({
  home: 'file:///documents',
  freeBytes: 1e10,
  files: new Map<string, Buffer>(from?.files),
  storage: new Map<string, string>(from?.storage),
  /** AsyncStorage, where format 1 lay. */
  oldStorage: new Map<string, string>(from?.oldStorage),
  keychain: new Map<string, string>(from?.keychain),
});

export const md5 = (bytes: Buffer) => createHash('md5').update(bytes).digest('hex');

// Libraries without state are loaded once, which keeps a restart quick.
const STATELESS = ['@otn/domain', '@otn/guidance', '@reduxjs/toolkit', 'react-redux', 'axios'].map(
  (name) => [name, jest.requireActual(name)] as const,
);

/**
 * Starts the app's own modules afresh on a device, against the real backend. Every effect on disk
 * or network is a step, at which `life` can kill the app or cut its connection.
 */
export async function boot(
  device: ReturnType<typeof newDevice>,
  serverUrl: string,
  killAt = Infinity,
) {
  const life = {
    steps: 0,
    killAt,
    cutAt: Infinity,
    isStorageFull: false,
    /** What a Wi-Fi's login page answers in the server's place. */
    portal: undefined as Awaited<ReturnType<typeof exchange>> | undefined,
    requests: [] as { method: string; url: string; range?: string }[],
    get isDead() {
      return this.steps >= this.killAt;
    },
    get isCut() {
      return this.steps >= this.cutAt;
    },
  };
  function step(_what: string, torn?: () => void) {
    if (++life.steps === life.killAt) torn?.();
    if (life.isDead) throw new Error('The app was killed.');
  }

  jest.resetModules();
  for (const [name, module] of STATELESS) jest.doMock(name, () => module);
  const disk = fakeFileSystem(device, step);
  jest.doMock('expo-file-system', () => disk);
  jest.doMock('expo-crypto', () => require('node:crypto'));
  jest.doMock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: async () => {} },
    fs: { hash: async (path: string) => md5(device.files.get(disk.keyOf(`file://${path}`))!) },
  }));
  jest.doMock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => (
      step('keychain'),
      device.keychain.set(key, value)
    ),
    deleteItemAsync: async (key: string) => (step('keychain'), device.keychain.delete(key)),
  }));
  jest.doMock('expo-sqlite/kv-store', () => ({
    getItem: async (key: string) => device.storage.get(key) ?? null,
    async multiSet(entries: [string, string][]) {
      if (life.isStorageFull) throw new Error('database or disk is full');
      // A step each, as in a browser, which has no transactions.
      for (const [key, value] of entries) {
        step('storage');
        device.storage.set(key, value);
      }
    },
  }));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getAllKeys: async () => [...device.oldStorage.keys()],
    getItem: async (key: string) => device.oldStorage.get(key) ?? null,
    multiSet: async ([[key, value]]) => (step('storage'), device.oldStorage.set(key, value)),
    multiRemove: async (keys) =>
      keys.forEach((key) => (step('storage'), device.oldStorage.delete(key))),
  }));

  const { AxiosError, default: axios } = require('axios');
  const client = require('@/api/client');
  async function adapter(config: any) {
    function overTheAir() {
      step('network');
      if (life.isCut) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    overTheAir();
    const [method, url] = [config.method.toUpperCase(), axios.getUri(config)];
    life.requests.push({ method, url, range: config.headers.get('Range') });
    if (config.data === undefined) config.headers.delete('Content-Type');
    const body = config.data?.uri ? device.files.get(disk.keyOf(config.data.uri)) : config.data;
    const { status, headers, bytes } =
      life.portal ?? (await exchange(serverUrl + url, method, config.headers.toJSON(), body));
    overTheAir();
    const isBinary = config.responseType === 'arraybuffer';
    const response = {
      status,
      headers,
      config,
      data: isBinary ? new Uint8Array(bytes).buffer : bytes.toString(),
    };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  }
  client.api.defaults.adapter = client.openApi.defaults.adapter = adapter;

  const app = {
    life,
    ...client,
    ...require('@/store'),
    ...require('@/data/account/gate'),
    ...require('@/data/account/session.service'),
    ...require('@/data/offline/selectors'),
    ...require('@/data/files/cleanup.service'),
    ...require('@/data/offline/download.service'),
    ...require('@/data/outbox/queue.service'),
    ...require('@/data/outbox/sender.service'),
    ...require('@/data/permits/selectors'),
    ...require('@/data/permits/documents.service'),
    ...require('@/data/permits/edits.service'),
    ...require('@/data/permits/refresh.service'),
    ...require('@/data/permits/route.service'),
    ...require('@/data/sync/sync.service'),
    state: () => app.store.getState(),
  };
  await app.openStore();
  await app.saved();
  life.steps = 0;
  return app;
}
