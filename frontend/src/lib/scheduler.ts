// The app's one scheduler. JavaScript timers stand still on a locked Android phone, so each native
// event that still arrives (a fix, the audio beat) rings what is due.
import { logFailure } from './log';

interface Alarm {
  setMs: number;
  dueMs: number;
  ring: () => void;
  timer: ReturnType<typeof setTimeout>;
}

const alarms = new Set<Alarm>();

function clear(alarm: Alarm) {
  clearTimeout(alarm.timer);
  return alarms.delete(alarm);
}

function ringOnce(alarm: Alarm) {
  try {
    if (clear(alarm)) alarm.ring();
  } catch (error) {
    // The next alarm may be the voice's.
    logFailure('ring an alarm', error);
  }
}

/** A timeout that also ends on a locked phone. Returns its cancellation. */
export function setAlarm(delayMs: number, ring: () => void): () => void {
  const setMs = Date.now();
  const timer = setTimeout(() => ringOnce(alarm), delayMs);
  const alarm: Alarm = { setMs, dueMs: setMs + delayMs, ring, timer };
  alarms.add(alarm);
  return () => void clear(alarm);
}

/** An interval that also runs on a locked phone. Returns its cancellation. */
export function repeatAlarm(everyMs: number, ring: () => void): () => void {
  const next = (): (() => void) =>
    setAlarm(everyMs, () => {
      cancel = next();
      ring();
    });
  let cancel = next();
  return () => cancel();
}

export function ringDueAlarms() {
  const nowMs = Date.now();
  // A clock that was set back would otherwise hold everything up for as long.
  for (const alarm of [...alarms]) if (nowMs >= alarm.dueMs || nowMs < alarm.setMs) ringOnce(alarm);
}
