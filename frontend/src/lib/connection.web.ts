export function onChanceToConnect(listener: () => void): () => void {
  const whenVisible = () => !document.hidden && listener();
  window.addEventListener('online', listener);
  document.addEventListener('visibilitychange', whenVisible);
  return () => {
    window.removeEventListener('online', listener);
    document.removeEventListener('visibilitychange', whenVisible);
  };
}
