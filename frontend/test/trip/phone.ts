import { emptyDraft, FIRST_PART } from '@otn/domain';
import '../support/like-hermes';
import { android } from './android';
import { memoryFiles } from '../support/memory-files';
import { fixAt } from './road';

export const PERMIT_ID = 'ABC123DEF';
export const START_MS = Date.parse('2027-03-10T20:00:00Z');

/**
 * The app on an Android phone. Its storage, and what it heard and sent, outlive a kill. With a
 * `server` (an axios adapter) the real outbox, sync and push run against it.
 */
export function androidPhone(server?: (request) => Promise<unknown>) {
  jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'setImmediate'] });
  const storage = new Map();
  const files = new Map();
  const phone = Object.assign(android(startJavaScript), {
    records: [],
    disk: new Map(),
    vibrations: [],
    writes: 0,
    app: null,
    texts: () => phone.heard.map(({ text }) => text),
    stored: () => phone.app.store.getState().trip.latest,
  });

  /** As the system does for the task: without any screen. */
  function startJavaScript() {
    jest.doMock('expo-sqlite/kv-store', () => ({
      getItem: async (key) => storage.get(key) ?? null,
      multiSet: async (pairs) =>
        pairs.forEach(([key, value]) => (storage.set(key, value), phone.writes++)),
    }));
    jest.doMock('@/data/permits', () => ({
      ...jest.requireActual('@/data/permits/selectors'),
      loadApprovedRoute: async (_, revision) => JSON.parse(files.get(revision)),
      refreshPermits: jest.fn(async () => {}),
    }));
    jest.doMock('@/data/offline', () => jest.requireActual('@/data/offline/selectors'));
    jest.doMock('@/lib/files', () => memoryFiles(phone.disk));
    jest.doMock('@/api/tokens', () => ({ readTokens: async () => null }));
    jest.doMock('expo-crypto', () => ({ randomUUID: () => `trip-${Date.now()}` }));
    jest.doMock('expo-haptics', () => ({
      NotificationFeedbackType: { Error: 'error' },
      notificationAsync: async (type) => phone.vibrations.push(type),
    }));
    require('@/api/client').api.defaults.adapter =
      server ?? (() => Promise.reject(new (require('@/lib/failure').AppError)('offline')));
    if (!server) {
      jest.doMock('@/data/sync/sync.service', () => ({ startSync: () => () => {} }));
      jest.doMock('@/data/outbox/queue.service', () => ({
        queueTripRecord: (record) => phone.records.push(record),
      }));
    }
    require('@/runtime/startup/position-task');
    phone.app = { ...require('@/store'), ...require('@/runtime/trip/trips') };
  }

  const settle = () => new Promise((resolve) => setImmediate(resolve));

  async function wait(ms: number, stepMs = 100) {
    await settle();
    for (let leftMs = ms; leftMs > 0; leftMs -= stepMs) {
      phone.pass(stepMs);
      await settle();
    }
  }

  async function deliver(fixes) {
    phone.receive(fixes);
    await settle();
  }

  async function drive(fromM, toM, { speedMps = 20, offsetM = 0, clockAheadMs = 0 } = {}) {
    for (let atM = fromM; atM < toM; atM += speedMps) {
      const fix = fixAt(atM, speedMps, offsetM);
      await deliver([{ ...fix, t: fix.t - clockAheadMs }]);
      await wait(1_000);
    }
  }

  async function stand(atM, seconds) {
    for (let second = 0; second < seconds; second++) {
      await deliver([fixAt(atM, 0)]);
      await wait(1_000);
    }
  }

  /** What the device holds once it has downloaded a revision. */
  function hold(plan, change = {}, vehicles = {}) {
    const permit = {
      ...emptyDraft().cover,
      ...{ companyId: '', notes: '', shared: false, lengthM: 0, conditionCount: 0 },
      ...{ changedIn: {}, partCount: 1, updatedAt: '2027-03-01T00:00:00.000Z' },
      id: PERMIT_ID,
      status: 'ready',
      revision: 1,
      validFrom: '2027-03-01',
      validTo: '2027-03-31',
      timeZone: 'Europe/Berlin',
      ...change,
    };
    files.set(permit.revision, JSON.stringify(plan));
    const vehicleOf = ({ lengthM }) => ({
      ...{ lengthM, widthM: 3, heightM: 4, totalWeightT: 60 },
      axles: [{ index: 0, loadT: 60, spacingToNextM: null }],
    });
    const { vehicleProfile = { lengthM: 30 }, vehicleEdit } = vehicles;
    const part = {
      ...{ ...FIRST_PART, lengthM: 0, driven: false },
      vehicleProfile: vehicleOf(vehicleProfile),
      vehicleEdit: vehicleEdit ? vehicleOf(vehicleEdit) : null,
    };
    const details = { parts: [part], contacts: [], documents: [], updatedAt: permit.updatedAt };
    const copy = {
      parts: [FIRST_PART],
      corridorPath: '',
      uncovered: [],
      documentIds: [],
      files: {},
    };
    const slices = {
      permits: { byId: { [PERMIT_ID]: permit }, details: { [PERMIT_ID]: details } },
      offline: { copies: { [PERMIT_ID]: [{ ...copy, revision: permit.revision }] } },
    };
    phone.app.store.dispatch(require('@/store/actions').restored({ slices, replacesAll: false }));
  }

  async function signIn() {
    phone.launch();
    await phone.app.openStore();
    const { account } = phone.app.store.getState();
    const user = {
      id: 'driver',
      language: 'en',
      email: '',
      name: '',
      companyId: 'haulier',
      role: 'driver',
    };
    await require('@/store/persistence').switchAccount({
      ...account,
      user,
      subscription: { status: 'active', subscriptionEnd: null },
      clockMs: START_MS,
    });
    await require('@/runtime/startup/start-app.service').startApp();
  }

  async function depart(plan, { mode = 'transport', ...permit } = {}) {
    await signIn();
    hold(plan, permit);
    const blocker = await phone.app.startTrip(PERMIT_ID, mode);
    await settle();
    return blocker;
  }

  return Object.assign(phone, { depart, hold, wait, deliver, drive, stand });
}
