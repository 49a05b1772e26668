import type { Condition } from '@otn/domain';
import { KMH, REMINDER_M, type GuidanceEvent, type Vehicle } from '@otn/guidance';
import { isUnderWay, Planner } from '../planner/planner';
import type { Message, Rank } from '../queue/message';
import type { Context, NarratorOptions, Stage } from './context';
import { broughtForward, firstMark, lastCall } from './marks';
import { Preparations } from './preparations';
import { Readings } from './readings';
import { remarkOn, remarkOnMissed, type Remark } from './remarks';
import { Turns } from './turns';

/** The audio is opened this long before a mark. */
const OPENING_S = 1.5;
/** A warning lets a phrase end that has no more than this left. */
const WARNING_WAITS_MS = 1_000;

/**
 * Decides what the voice says on one route and when: on a trip, in its simulation and in a
 * rehearsal alike. A new route, or a jump along it, takes a new narrator.
 */
export class Narrator {
  private readonly context: Context;
  private readonly conditions: Map<string, Condition>;
  private readonly readings: Readings;
  private readonly preparations: Preparations;
  private readonly turns: Turns;
  /** Last calls that were made before the engine asked for them. */
  private readonly calledEarly = new Set<Condition>();
  private nextCue = 0;

  constructor(options: NarratorOptions) {
    const shared = { ...options, pace: options.voice.pace };
    this.context = { ...shared, planner: new Planner(shared) };
    this.conditions = new Map(options.route.conditions.map((c) => [c.id, c]));
    this.readings = new Readings(this.context);
    this.preparations = new Preparations(this.context, this.readings);
    this.turns = new Turns(this.context);
  }

  /** What a restart would lose. */
  get owedIds() {
    return this.readings.owedIds;
  }

  /** To be called after every step of the engine, with or without events. */
  narrate(events: readonly GuidanceEvent[]) {
    const { planner, view } = this.context;
    const now = view();
    if (planner.observe(now)) this.readings.replan();

    const messages = events.length > 0 ? this.answer(events) : [];
    if (isUnderWay(now)) this.lookAhead(now, messages);
    this.say(messages);
  }

  /** Reads conditions in full, such as those that were still owed when the app was killed. */
  catchUp(conditionIds: readonly string[]) {
    this.say(this.hear(conditionIds, 'advance'));
  }

  brief(conditions: readonly Condition[]) {
    this.say(conditions.map((condition) => this.readings.brief(condition)));
  }

  /** Says something that the engine knows nothing of. */
  tell(words: Remark['words'], rank: Rank, topic?: string) {
    this.say([this.line({ words, rank, topic })]);
  }

  /** Says something in a silence that no condition or turn needs, and cuts off nothing for it. */
  mention(words: Remark['words'], topic: string, onDelivered: () => void) {
    const line = this.line({ words, rank: 'notice', topic });
    this.say([{ ...line, patienceMs: Infinity, onDelivered }]);
  }

  /** Takes back all that was not said yet. */
  hush() {
    this.readings.forgetOwed();
    this.context.voice.withdraw(this);
  }

  private say(messages: Message[]) {
    for (const message of messages) message.owner = this;
    this.context.voice.say(...messages);
  }

  private lookAhead(view: Vehicle, messages: Message[]) {
    const { context, readings } = this;
    const { cues } = context.route;
    while ((cues[this.nextCue]?.atM ?? Infinity) <= view.chainageM) this.nextCue++;
    const cueInM = (cues[this.nextCue]?.atM ?? Infinity) - view.chainageM;
    if (cueInM <= OPENING_S * view.speedKmh * KMH) context.voice.expect(1000 * (OPENING_S + 0.5));

    for (const condition of broughtForward(context, view)) {
      this.calledEarly.add(condition);
      messages.push(...lastCall(context, readings, condition));
    }
    messages.push(...readings.beginEarly(view), ...this.preparations.due(view));
  }

  private answer(events: readonly GuidanceEvent[]): Message[] {
    const messages: Message[] = [];
    const missed: Condition[] = [];
    for (const event of events) {
      const condition = 'conditionId' in event ? this.conditions.get(event.conditionId) : undefined;
      if (condition && event.type === 'missed') missed.push(condition);
      // After these the vehicle may be anywhere.
      if (event.type === 'state' || event.type === 'gps') this.readings.replan();
      messages.push(...this.messagesFor(event, condition));
    }
    if (missed.length > 0) messages.push(this.line(remarkOnMissed(missed, this.context)));
    return messages;
  }

  private messagesFor(event: GuidanceEvent, condition?: Condition): Message[] {
    if (event.stale) {
      const isUnheard =
        condition && event.type === 'condition' && !this.readings.early.has(condition);
      if (isUnheard) this.readings.heardAtM.set(condition, null);
      return [];
    }
    if (condition && event.type === 'slowDown') {
      this.context.planner.made({ kind: 'slowDown', of: condition });
    }
    switch (event.type) {
      case 'condition':
        return condition ? this.atMark(condition, event.stage, event.distanceM) : [];
      case 'repeat':
        return this.hear([event.conditionId], 'repeat');
      case 'inForce':
        return this.hear([...event.conditionIds, ...event.aheadIds], 'inForce');
      case 'stretchEnd':
        return condition ? [this.stretchEnd(condition)] : [];
      case 'turn':
        return [this.turns.message(event)];
      default: {
        const remark = remarkOn(event, this.context);
        return remark ? [this.line(remark)] : [];
      }
    }
  }

  private atMark(condition: Condition, stage: Stage, distanceM: number): Message[] {
    const { context, readings } = this;
    const hasFailed = readings.heardAtM.get(condition) === null;
    const isFirst = stage === 'advance' && !readings.early.has(condition);
    if ((isFirst || hasFailed) && !readings.openReading(condition)) {
      return readings.hear(condition, stage);
    }
    if (this.calledEarly.delete(condition)) return [];
    const isLast = stage === 'reminder' || distanceM <= REMINDER_M;
    return (isLast ? lastCall : firstMark)(context, readings, condition);
  }

  private hear(ids: readonly string[], stage: Stage) {
    return ids.flatMap((id) => {
      const condition = this.conditions.get(id);
      return condition ? this.readings.hear(condition, stage) : [];
    });
  }

  /** No stretch ends before it was read out. */
  private stretchEnd(condition: Condition): Message {
    // Of all that ends, the driver waits for the limit.
    const ended = condition.speedLimitKmh === undefined ? condition.category : 'speed';
    const line = this.line({ words: `stretchEnded.${ended}`, rank: 'notice' });
    return { ...line, next: () => (this.readings.openReading(condition) ? 'later' : line.next()) };
  }

  /** A warning goes in at once. Anything else waits for a silence that is long enough. */
  private line({ words, rank, topic }: Remark): Message {
    const { wording, pace, planner } = this.context;
    const isWarning = rank === 'alarm' || rank === 'urgent';
    const roomMs = () => (rank === 'notice' ? this.readings.spareMs() : planner.roomMs());
    function next() {
      const text = typeof words === 'string' ? wording().t(words) : words(wording());
      if (!text) return null;
      const phrase = wording().phrase(text);
      return isWarning || pace.durationMs(phrase) <= roomMs() ? phrase : 'later';
    }
    return { rank, topic, next, patienceMs: rank === 'urgent' ? WARNING_WAITS_MS : 0 };
  }
}
