/** Tabs share one store. Each takes up what the others write, or it would write over it. */
export function onWriteByOtherWindow(listener: (key: string) => void) {
  window.addEventListener('storage', ({ key }) => key && listener(key.replace(/#\d+$/, '')));
}
