import { rulesOf, type Condition } from '@otn/domain';
import { firstFrom, KMH, REMINDER_M, type Vehicle } from '@otn/guidance';
import { EARLIEST_LAST_CALL_M } from '../planner/calls';
import type { Message, Phrase } from '../queue/message';
import { officialPhrases } from '../wording/official-text';
import { HERE_M } from '../wording/phrasebook';
import type { Context, Hearing } from './context';
import type { Readings } from './readings';

// What is said at a condition's two marks, once its words have been heard.

/** An instruction this soon after the words tells the driver nothing. */
const JUST_HEARD_S = 6;
/** Steps are about this far apart. */
const STEP_MS = 1_000;

/** Before a turn or a warning, the last rules are left out so that the first are heard. */
function briefly({ wording, view, planner, pace }: Context, condition: Condition): Phrase {
  const roomMs = planner.roomMs(condition);
  for (let mostRules = rulesOf(condition).length; ; mostRules--) {
    const phrase = wording().briefInstruction(condition, view().chainageM, mostRules);
    const isChosen = mostRules <= 1 || pace.durationMs(phrase) <= roomMs;
    if (isChosen) return { ...phrase, conditionId: condition.id };
  }
}

/** The first mark of a text that began early. It is left out where the voice has better to do. */
export function firstMark(context: Context, readings: Readings, condition: Condition): Message[] {
  const { chainageM, speedKmh } = context.view();
  const sinceM = chainageM - (readings.heardAtM.get(condition) ?? chainageM);
  if (sinceM <= JUST_HEARD_S * speedKmh * KMH) return [];
  let isTried = false;
  function next() {
    const phrase = briefly(context, condition);
    const isWorthIt =
      !isTried &&
      readings.owedIds.length === 0 &&
      context.pace.durationMs(phrase) <= readings.spareMs();
    isTried = true;
    return isWorthIt ? phrase : null;
  }
  return [{ rank: 'notice', topic: `mark ${condition.id}`, next }];
}

/** The instruction just before the place. A text that fitted is said again, where there is time. */
export function lastCall(context: Context, readings: Readings, condition: Condition): Message[] {
  const { view, pace, voice, planner, onHeard } = context;
  const { id: conditionId, chainageM, language } = condition;
  planner.made({ kind: 'lastCall', of: condition });
  const wasReading = readings.openReading(condition) !== undefined;
  let isCalled = false;
  let began: Hearing['began'] = null;

  function call() {
    const reading = readings.openReading(condition);
    if (view().chainageM > chainageM + HERE_M) return null;
    return reading?.hasBegun ? 'later' : briefly(context, condition);
  }
  function words() {
    if (wasReading || readings.early.has(condition) || readings.owedIds.length > 0) return null;
    const text = officialPhrases(condition).map((phrase) => phrase.text);
    const phrase = { text: text.join(' '), language, conditionId };
    if (phrase.text.length > 240 || pace.durationMs(phrase) > readings.spareMs()) return null;
    began = { chainageM: view().chainageM, atMs: voice.clock.now() };
    return phrase;
  }
  return [
    {
      rank: 'lastCall',
      topic: `mark ${conditionId}`,
      next: () => (isCalled ? words() : call()),
      ended(ending) {
        isCalled ||= ending === 'over';
        // Words that were cut off have been heard before, and are let go without a record.
        if (began && ending !== 'over') return false;
        return began === null;
      },
      onDelivered(delivery, held) {
        if (began) onHeard?.({ conditionId, stage: 'reminder', delivery, began, held });
      },
    },
  ];
}

/** The conditions whose last call has to come now, because the voice is taken at its own place. */
export function broughtForward({ route, planner }: Context, view: Vehicle): Condition[] {
  const { conditions } = route;
  const nextM = conditions[firstFrom(conditions, view.chainageM + REMINDER_M)]?.chainageM;
  const untilM = view.chainageM + EARLIEST_LAST_CALL_M;
  if (nextM === undefined || nextM > untilM) return [];
  return planner
    .outlook(untilM + 300, view)
    .calls.flatMap(({ kind, of, early, fromMs }) =>
      kind === 'lastCall' && early && fromMs <= STEP_MS && of.chainageM <= untilM ? of : [],
    );
}
