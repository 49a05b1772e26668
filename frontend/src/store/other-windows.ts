/** A phone runs one copy of the app, so nothing else writes to its store. */
export function onWriteByOtherWindow(_listener: (key: string) => void) {}
