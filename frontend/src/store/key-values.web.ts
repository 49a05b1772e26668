const PREFIX = 'state/';

export const readValue = async (key: string) => localStorage.getItem(PREFIX + key);

export async function writeValues(values: [key: string, text: string][]) {
  for (const [key, text] of values) localStorage.setItem(PREFIX + key, text);
}

/** Tabs share one store. Each takes up what the others write, or it would write over it. */
export function onWriteByOtherWindow(listener: (key: string) => void) {
  window.addEventListener('storage', ({ key }) => {
    if (key?.startsWith(PREFIX)) listener(key.slice(PREFIX.length));
  });
}
