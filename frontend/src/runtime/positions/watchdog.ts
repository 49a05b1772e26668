// A process that is killed or frozen can say nothing. So the system holds a notice that guidance
// has stopped, and the app puts it off for as long as it runs.
import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n/instance';
import { logged } from '@/lib/log';
import { oneAtATime } from '@/lib/one-at-a-time';
import { repeatAlarm } from '@/lib/scheduler';

const RENEW_EVERY_MS = 10_000;
/** One late renewal raises no false alarm. */
const NOTICE_AFTER_S = 25;
const ID = 'guidance-stopped';

const inTurn = oneAtATime();
let stopRenewing: (() => void) | undefined;

const change = (work: () => Promise<unknown>) =>
  void inTurn(work).catch(logged('set the notice that guidance has stopped'));

/** As an alarm, which sounds on a phone that is set to silent. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(ID, {
    name: i18n.t('drive:stopped.title'),
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });

/** Takes the place of the one that is waiting. */
const schedule = (notice: 'stopped' | 'atRisk', trigger: Notifications.NotificationTriggerInput) =>
  Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: {
      title: i18n.t(`drive:${notice}.title`),
      body: i18n.t(`drive:${notice}.text`),
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger,
  });

const renew = () =>
  change(() =>
    schedule('stopped', {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: NOTICE_AFTER_S,
      channelId: ID,
    }),
  );

export function startWatchdog() {
  if (stopRenewing) return;
  change(openChannel);
  renew();
  stopRenewing = repeatAlarm(RENEW_EVERY_MS, renew);
}

export function stopWatchdog() {
  stopRenewing?.();
  stopRenewing = undefined;
  change(() => Notifications.cancelScheduledNotificationAsync(ID));
  dismissNotice();
}

export const showAtRisk = () => change(() => schedule('atRisk', { channelId: ID }));

export const dismissNotice = () => change(() => Notifications.dismissNotificationAsync(ID));

export const mayNotify = async () => (await Notifications.getPermissionsAsync()).granted;

/** Guidance runs without it, but cannot tell of its own end. */
export async function askToNotify() {
  await openChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}
