import { emptyDraft, FIRST_PART } from '@otn/domain';
import '../support/like-hermes';
import { fixAt } from './road';

export const PERMIT_ID = 'ABC123DEF';
export const START_MS = Date.parse('2027-03-10T20:00:00Z');

/**
 * An Android phone, as far as the trip sees it. Its storage, and what it heard and sent, outlive
 * a kill of the app; the app's modules do not.
 */
export function androidPhone() {
  jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'setImmediate'] });
  const storage = new Map();
  const files = new Map();
  const phone = {
    heard: [],
    records: [],
    audio: [],
    vibrations: [],
    /** Google's location from Wi-Fi and masts, which the user may switch off. */
    hasNetworkLocation: true,
    voices: ['de-DE', 'en-GB'],
    /** With timers frozen only native events reach JavaScript. */
    locked: false,
    utteranceMs: 1_500,
    writes: 0,
    task: null,
    app: null,
    texts: () => phone.heard.map(({ text }) => text),
    stored: () => phone.app.store.getState().trip.latest,
  };
  let native;

  function mockNativeModules() {
    native = { players: [], utterance: null, handler: null };
    jest.doMock('@react-native-async-storage/async-storage', () => ({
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
    jest.doMock('@/data/outbox/queue.service', () => ({
      queueTripRecord: (record) => phone.records.push(record),
    }));
    jest.doMock('@/data/sync/sync.service', () => ({ startSync: () => () => {} }));
    jest.doMock('@/lib/files', () => ({}));
    jest.doMock('expo-crypto', () => ({ randomUUID: () => `trip-${Date.now()}` }));
    jest.doMock('expo-haptics', () => ({
      NotificationFeedbackType: { Error: 'error' },
      notificationAsync: async (type) => phone.vibrations.push(type),
    }));
    jest.doMock('expo-task-manager', () => ({
      defineTask: (_, handler) => (native.handler = handler),
    }));
    jest.doMock('expo-location', () => ({
      ...jest.requireActual('expo-location/src/Location.types'),
      Accuracy: { BestForNavigation: 6 },
      ActivityType: { AutomotiveNavigation: 2 },
      async watchPositionAsync({ mayShowUserSettingsDialog = true }) {
        if (mayShowUserSettingsDialog && !phone.hasNetworkLocation) throw new Error('Declined');
        return { remove() {} };
      },
      startLocationUpdatesAsync: async (_, options) => {
        if (phone.locked) throw new Error('A foreground service cannot start in the background');
        phone.task = options;
      },
      hasStartedLocationUpdatesAsync: async () => phone.task !== null,
      stopLocationUpdatesAsync: async () => (phone.task = null),
    }));
    jest.doMock('expo-speech', () => ({
      getAvailableVoicesAsync: async () => phone.voices.map((language) => ({ language })),
      stop: async () => (native.utterance = null),
      speak(text, { language, onDone }) {
        const heard = { text, language, atMs: Date.now(), ended: false };
        phone.heard.push(heard);
        native.utterance = { heard, onDone, endsMs: Date.now() + phone.utteranceMs };
      },
    }));
    jest.doMock('expo-audio', () => ({
      setAudioModeAsync: async (mode) => phone.audio.push(mode),
      createAudioPlayer() {
        const player = {
          playing: false,
          play: () => (player.playing = true),
          pause: () => (player.playing = false),
          seekTo: async () => {},
          addListener: (_, listener) => (player.listener = listener),
        } as any;
        native.players.push(player);
        return player;
      },
    }));
  }

  const settle = () => new Promise((resolve) => setImmediate(resolve));

  /** Starts the app's JavaScript as the system does for the task: without any screen. */
  function launch() {
    jest.clearAllTimers();
    jest.resetModules();
    mockNativeModules();
    const { Platform, AppState } = require('react-native');
    Platform.OS = 'android';
    Object.defineProperty(AppState, 'currentState', {
      get: () => (phone.locked ? 'background' : 'active'),
    });
    require('@/runtime/startup/position-task');
    phone.app = { ...require('@/store'), ...require('@/runtime/trip/trips') };
  }

  async function wait(ms: number) {
    await settle();
    for (let leftMs = ms; leftMs > 0; leftMs -= 100) {
      if (phone.locked) jest.setSystemTime(Date.now() + 100);
      else jest.advanceTimersByTime(100);
      const { utterance, players } = native;
      if (utterance && Date.now() >= utterance.endsMs) {
        native.utterance = null;
        utterance.heard.ended = true;
        utterance.onDone();
      }
      players.filter((p) => p.loop && p.playing).forEach((p) => p.listener({ playing: true }));
      await settle();
    }
  }

  const deliver = (fixes) =>
    native.handler({
      data: {
        locations: fixes.map(({ t, lat, lon, accuracyM, speedMps, headingDeg }) => ({
          timestamp: t,
          coords: {
            latitude: lat,
            longitude: lon,
            accuracy: accuracyM,
            speed: speedMps,
            heading: headingDeg,
          },
        })),
      },
    });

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
    launch();
    await phone.app.openStore();
    const { account } = phone.app.store.getState();
    const user = {
      id: 'driver',
      language: 'en',
      email: '',
      name: '',
      companyId: '',
      role: 'driver',
    };
    await require('@/store/persistence').switchAccount({ ...account, user });
    await require('@/runtime/startup/start-app.service').startApp();
  }

  async function depart(plan, { mode = 'transport', ...permit } = {}) {
    await signIn();
    hold(plan, permit);
    const blocker = await phone.app.startTrip(PERMIT_ID, mode);
    await settle();
    return blocker;
  }

  const stopAudio = () =>
    native.players.forEach((player) => (player.pause(), (player.play = () => {})));

  return Object.assign(phone, { launch, depart, hold, wait, deliver, drive, stand, stopAudio });
}
