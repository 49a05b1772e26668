import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { logged } from './log';

/** A vibration only adds to what is heard and shown, so a device may refuse it. */
const vibrate = (type: NotificationFeedbackType) =>
  void notificationAsync(type).catch(logged('vibrate'));

export const vibrateDone = () => vibrate(NotificationFeedbackType.Success);
export const vibrateAlarm = () => vibrate(NotificationFeedbackType.Error);
