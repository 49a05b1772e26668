// A browser blocks a vibration that follows no tap.
export const vibrateDone = () => {};
export const vibrateAlarm = () => {};
