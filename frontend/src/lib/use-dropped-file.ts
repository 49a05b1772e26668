import { useEffect, useState } from 'react';

/** Takes a file dropped anywhere in the window. Returns whether one is being held over it. */
export function useDroppedFile(onFile: (file: File) => void): boolean {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const on = (type: 'dragover' | 'dragleave' | 'drop', listener: (event: DragEvent) => void) =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          event.preventDefault();
          listener(event);
        },
        { signal: listening.signal },
      );
    on('dragover', () => setOver(true));
    on('dragleave', (event) => setOver(event.relatedTarget !== null));
    on('drop', ({ dataTransfer }) => {
      setOver(false);
      if (dataTransfer?.files[0]) onFile(dataTransfer.files[0]);
    });
    return () => listening.abort();
  }, [onFile]);
  return isOver;
}
