import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Where a patch changes what a library does, the model has the fault unless the patch is there. */
const isPatched = (name: string, line: RegExp) =>
  line.test(readFileSync(join(__dirname, `../../patches/${name}.patch`), 'utf8'));

const ENGINE_OUTLIVES_ACTIVITY = isPatched('expo-speech', /^-.*OnActivityDestroys/m);
const FORGETS_CALLBACKS = isPatched('expo-task-manager', /^\+.*sTaskCallbacks\.remove/m);
const KEEPS_TASK_MANAGER = isPatched('expo-task-manager', /^-.*sHeadlessTaskManagers\.remove/m);

/** What `LocationOptions` falls back to when a restored task has lost its interval. */
const RESTORED_TASK_MS = 500;
const HEADLESS_GRACE_MS = 2_000;

const locationOf = ({ t, lat, lon, accuracyM, speedMps, headingDeg }) => ({
  timestamp: t,
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: accuracyM,
    speed: speedMps,
    heading: headingDeg,
  },
});

/**
 * Android, and the native side of the Expo modules that guidance uses, as their source reads.
 * `startJavaScript` runs the app's entry in each new process.
 */
export function android(startJavaScript: () => void) {
  const system = {
    /** With timers frozen only native events reach JavaScript. */
    locked: false,
    inCall: false,
    /** Google's location from Wi-Fi and masts, which the user may switch off. */
    hasNetworkLocation: true,
    allowsAlways: true,
    isWatcherDead: false,
    voices: ['de-DE', 'en-GB'],
    utteranceMs: 1_500,
    /** The location task's options. They outlive the process. */
    task: null,
    jobs: 0,
    heard: [],
    audio: [],
    tones: 0,
    /** Those that were shown, and those that wait or stand on screen, by their ID. */
    notices: [],
    waitingNotices: new Map(),
    shownNotices: new Set(),
    /** What dies with the process. */
    process: null,
  };
  let lastJobMs = -Infinity;

  function show(identifier, { title }) {
    system.notices.push({ title, atMs: Date.now() });
    system.shownNotices.add(identifier);
  }

  const location = (process) => ({
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { AutomotiveNavigation: 2 },
    async watchPositionAsync({ mayShowUserSettingsDialog = true }, watcher) {
      if (mayShowUserSettingsDialog && !system.hasNetworkLocation) throw new Error('Declined');
      process.watchers.add(watcher);
      return { remove: () => process.watchers.delete(watcher) };
    },
    async startLocationUpdatesAsync(_, options) {
      if (!options.foregroundService && !system.allowsAlways) throw new Error('Not authorized');
      if (options.foregroundService && system.locked) throw new Error('Not in the background');
      system.task = options;
      if (!system.locked) process.service = options.foregroundService;
    },
    hasStartedLocationUpdatesAsync: async () => system.task !== null,
    stopLocationUpdatesAsync: async () => (system.task = process.service = null),
  });

  const speech = (process) => ({
    getAvailableVoicesAsync: async () => system.voices.map((language) => ({ language })),
    stop: async () => (process.utterance = null),
    speak(text, { language, onDone }) {
      if (process.isEngineShut) return;
      const heard = { text, language, atMs: Date.now(), ended: false };
      system.heard.push(heard);
      process.utterance = { heard, onDone, endsMs: Date.now() + system.utteranceMs };
    },
  });

  /** There is no `createAudioPlayer`, since it would take the radio's media buttons. */
  const audio = (process) => ({
    AudioModule: { isInCall: () => system.inCall },
    setAudioModeAsync: async (mode) => system.audio.push(mode),
    createAudioPlaylist({ loop }) {
      const sound: any = {
        play: () => (loop === 'none' ? system.tones++ : (sound.playing = !process.isAudioBroken)),
        pause: () => (sound.playing = false),
        seekTo: async () => {},
        addListener: (event, listener) => (sound[event] = listener),
      };
      process.sounds.push(sound);
      return sound;
    },
  });

  const notifications = {
    AndroidImportance: {},
    AndroidAudioUsage: {},
    SchedulableTriggerInputTypes: {},
    setNotificationChannelAsync: async () => {},
    async scheduleNotificationAsync({ identifier, content, trigger: { seconds } }) {
      if (!seconds) return show(identifier, content);
      system.waitingNotices.set(identifier, { content, dueMs: Date.now() + 1000 * seconds });
    },
    cancelScheduledNotificationAsync: async (id) => system.waitingNotices.delete(id),
    dismissNotificationAsync: async (id) => system.shownNotices.delete(id),
  };

  function kill() {
    // Clearing the timers also sets the clock back.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    system.process = null;
  }

  /** Starts a new process. While the phone is locked it has no screen and no service. */
  function launch() {
    kill();
    jest.resetModules();
    const process: any = { watchers: new Set(), stateListeners: new Set(), sounds: [] };
    Object.assign(process, {
      isHeadless: system.locked,
      hasActivity: !system.locked,
      openEvents: 0,
      keptCallbacks: 0,
    });
    system.process = process;
    if (system.task) system.task = { ...system.task, timeInterval: RESTORED_TASK_MS };
    jest.doMock('expo-location', () => location(process));
    jest.doMock('expo-speech', () => speech(process));
    jest.doMock('expo-audio', () => audio(process));
    jest.doMock('expo-notifications', () => notifications);
    jest.doMock('expo-task-manager', () => ({ defineTask: (_, task) => (process.task = task) }));
    const { Platform, AppState } = require('react-native');
    Platform.OS = 'android';
    Object.defineProperty(AppState, 'currentState', {
      get: () => (system.locked ? 'background' : 'active'),
    });
    AppState.addEventListener = (_, listener) => {
      process.stateListeners.add(listener);
      return { remove: () => process.stateListeners.delete(listener) };
    };
    startJavaScript();
  }

  function runJob(locations) {
    if (!system.process) launch();
    const { process } = system;
    [lastJobMs, system.jobs] = [Date.now(), system.jobs + 1];
    if (process.hasLostTaskManager) return;
    process.openEvents++;
    if (!FORGETS_CALLBACKS) process.keptCallbacks++;
    void process.task({ data: { locations } }).finally(() => {
      process.openEvents--;
      process.lastEventEndMs = Date.now();
    });
  }

  /** A watcher is given only the last of several fixes. */
  function receive(fixes) {
    const locations = fixes.map(locationOf);
    const isDue = Math.abs(Date.now() - lastJobMs) >= system.task?.timeInterval;
    if (isDue || (system.task && fixes.length > 1)) runJob(locations);
    if (!system.isWatcherDead) system.process?.watchers.forEach((watch) => watch(locations.at(-1)));
  }

  /** Two seconds after its last event, an app that the task started is let go. */
  function dropIdleHeadlessApp(process) {
    const isIdle =
      process.openEvents === 0 && Date.now() - process.lastEventEndMs >= HEADLESS_GRACE_MS;
    if (!process.isHeadless || !isIdle) return;
    process.isHeadless = false;
    process.hasLostTaskManager = !KEEPS_TASK_MANAGER;
    if (!process.hasActivity) kill();
  }

  function pass(ms: number) {
    if (system.locked) jest.setSystemTime(Date.now() + ms);
    else jest.advanceTimersByTime(ms);
    for (const [id, { content, dueMs }] of system.waitingNotices) {
      if (Date.now() >= dueMs && system.waitingNotices.delete(id)) show(id, content);
    }
    const { process } = system;
    if (!process) return;
    const { utterance } = process;
    // The engine talks on through a call, and reports its end as usual.
    if (utterance) utterance.isDrowned ||= system.inCall;
    if (utterance && Date.now() >= utterance.endsMs) {
      process.utterance = null;
      utterance.heard.ended = !utterance.isDrowned;
      utterance.onDone();
    }
    for (const sound of process.sounds)
      if (sound.playing) sound.playlistStatusUpdate({ playing: true });
    dropIdleHeadlessApp(process);
  }

  function setLocked(locked: boolean) {
    system.locked = locked;
    if (!locked && !system.process) launch();
    system.process.hasActivity ||= !locked;
    [...system.process.stateListeners].forEach((tell) => tell(locked ? 'background' : 'active'));
  }

  const pauseSounds = () => system.process.sounds.forEach((sound) => sound.pause());

  /** As after a change of font size. */
  function recreateActivity() {
    system.process.isEngineShut = !ENGINE_OUTLIVES_ACTIVITY;
  }

  return Object.assign(system, {
    launch,
    kill,
    receive,
    pass,
    recreateActivity,
    lock: () => setLocked(true),
    open: () => setLocked(false),
    swipeAway() {
      setLocked(true);
      recreateActivity();
      if (system.process.service?.killServiceOnDestroy !== false) kill();
    },
    /** A call takes the audio focus, which pauses the sounds of an app that holds it. */
    ring() {
      system.inCall = true;
      if (system.audio.at(-1)?.interruptionMode === 'duckOthers') pauseSounds();
    },
    hangUp: () => (system.inCall = false),
    stopAudio() {
      system.process.isAudioBroken = true;
      pauseSounds();
    },
  });
}
