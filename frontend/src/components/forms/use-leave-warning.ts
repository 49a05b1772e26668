/** A phone gives no chance to ask before an app is closed. */
export function useLeaveWarning(_isNeeded: boolean) {}
