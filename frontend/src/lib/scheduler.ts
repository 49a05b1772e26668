interface Alarm {
  dueMs: number;
  ring: () => void;
  timer: ReturnType<typeof setTimeout>;
}

const alarms = new Set<Alarm>();

function clear(alarm: Alarm) {
  clearTimeout(alarm.timer);
  return alarms.delete(alarm);
}

/**
 * A timeout that also works on a locked Android phone. JavaScript timers stand still there, so
 * whatever native event still arrives calls `ringDueAlarms`. Returns its cancellation.
 */
export function setAlarm(delayMs: number, ring: () => void): () => void {
  const alarm: Alarm = {
    dueMs: Date.now() + delayMs,
    ring,
    timer: setTimeout(() => clear(alarm) && ring(), delayMs),
  };
  alarms.add(alarm);
  return () => void clear(alarm);
}

export function ringDueAlarms() {
  const nowMs = Date.now();
  for (const alarm of [...alarms]) {
    if (alarm.dueMs <= nowMs && clear(alarm)) alarm.ring();
  }
}
