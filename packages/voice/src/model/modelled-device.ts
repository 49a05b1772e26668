import type { Phrase } from '../queue/message';
import type { Clock, Speaker } from '../queue/voice-queue';
import { speakingMs } from '../wording/speaking-time';

/** A phrase as it was said, from `t` to `endT`. */
export type Speech = Phrase & { type: 'speech'; t: number; endT: number; cut?: true };

/** A clock that is moved by hand, and a voice that takes the estimated time for each phrase. */
export class ModelledDevice implements Clock, Speaker {
  private time = 0;
  private alarms: { at: number; ring(): void }[] = [];
  private cutOff?: () => void;

  constructor(
    private readonly onSpeech: (speech: Speech) => void,
    private readonly slowness = 1,
  ) {}

  now = () => this.time;

  after(delayMs: number, ring: () => void) {
    const alarm = { at: this.time + delayMs, ring };
    this.alarms = [...this.alarms, alarm].sort((a, b) => a.at - b.at);
    return () => void (this.alarms = this.alarms.filter((other) => other !== alarm));
  }

  runUntil(time: number) {
    while (this.alarms[0] && this.alarms[0].at <= time) {
      const { at, ring } = this.alarms.shift()!;
      this.time = at;
      ring();
    }
    this.time = time;
  }

  speak(phrase: Phrase, report: (outcome: 'spoken') => void) {
    const t = this.time;
    const speech: Speech = {
      type: 'speech',
      t,
      endT: t + Math.ceil(this.slowness * speakingMs(phrase.text)),
      ...phrase,
    };
    const cancel = this.after(speech.endT - t, () => {
      this.cutOff = undefined;
      this.onSpeech(speech);
      report('spoken');
    });
    this.cutOff = () => {
      cancel();
      this.onSpeech({ ...speech, endT: this.time, cut: true });
    };
  }

  stop() {
    this.cutOff?.();
    this.cutOff = undefined;
  }

  isOn = () => true;
  tone() {}
  setBusy() {}
}
