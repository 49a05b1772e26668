import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A vibration only adds to what is heard and shown, so a device may refuse it. */
const vibrate = (type: NotificationFeedbackType) => void notificationAsync(type).catch(() => {});

export const vibrateDone = () => vibrate(NotificationFeedbackType.Success);
export const vibrateAlarm = () => vibrate(NotificationFeedbackType.Error);
