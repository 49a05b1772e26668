import { vi } from 'vitest';

/** A speech engine whose utterances end when the test says so. */
export function fakeSpeaker() {
  const utterances = [];
  let open = null;
  const speaker = {
    utterances,
    texts: () => utterances.map(({ text }) => text),
    isOn: () => true,
    speak(phrase, report) {
      utterances.push((open = { ...phrase, report }));
    },
    stop: vi.fn(() => (open = null)),
    tone: vi.fn(),
    setBusy: vi.fn(),
    finish() {
      const { report } = open;
      open = null;
      report('spoken');
    },
    finishAll() {
      while (open) speaker.finish();
    },
  };
  return speaker;
}
