/** A speech engine whose utterances end when the test says so, or after `utteranceMs`. */
export function fakeSpeaker(utteranceMs?: (text: string) => number) {
  const utterances = [];
  let open = null;
  const speaker = {
    utterances,
    texts: () => utterances.map(({ text }) => text),
    isOn: () => true,
    speak(phrase, report) {
      const utterance = { ...phrase, report, atMs: Date.now() };
      utterances.push((open = utterance));
      if (utteranceMs) {
        setTimeout(() => open === utterance && speaker.finish(), utteranceMs(phrase.text));
      }
    },
    stop: jest.fn(() => (open = null)),
    tone: jest.fn(),
    setBusy: jest.fn(),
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
