import type { Condition } from '@otn/domain';
import { firstFrom, KMH, type Vehicle } from '@otn/guidance';
import { isUnderWay, type Text } from '../planner/planner';
import type { Message } from '../queue/message';
import { HERE_M } from '../wording/phrasebook';
import type { Context, Hearing, Stage } from './context';
import { Reading, type Room } from './reading';

/** The planner is asked about once a second, and a forecast is never exact. */
const HEAD_START_MS = 3_000;
/** No text of a usual length begins further ahead than this, or sooner at the speed driven. */
const EARLIEST_M = 1_900;
const EARLIEST_S = 300;
const LOOK_AGAIN_M = 500;
/** Conditions after this many have no bearing on when the first begins. */
const PLANNED_TOGETHER = 6;
/** A text that is past its place and has more than this left lets those ahead go first. */
const OVERRUN_MS = 10_000;

const totalMs = ({ phrasesMs }: Text) => phrasesMs.reduce((sum, ms) => sum + ms, 0);
const withPlace = (reading: Reading) => reading.text(true);

/** The first hearings of a trip: which are owed, whose turn it is, and which must begin early. */
export class Readings {
  /** Fallen due, and not yet read to the end. */
  private open: Reading[] = [];
  private readonly planned = new Map<Condition, Reading>();
  /** Where the words ended, or null where they failed or came too late to be said. */
  readonly heardAtM = new Map<Condition, number | null>();
  /** Those that began before their first mark. */
  readonly early = new Set<Condition>();
  private lastToSpeak: Reading | null = null;
  private planAgainAtM = -Infinity;

  constructor(private readonly context: Context) {}

  get owedIds() {
    return this.open.map(({ condition }) => condition.id);
  }

  forgetOwed() {
    this.open = [];
  }

  openReading(condition: Condition) {
    return this.open.find((reading) => reading.condition === condition);
  }

  /** A condition in full. It is never dropped: said late, its instruction says how far back it was. */
  hear(condition: Condition, stage: Stage): Message[] {
    if (this.openReading(condition)) return [];
    const reading = this.readingOf(condition);
    this.planned.delete(condition);
    this.open.push(reading);
    this.replan();
    const room = (): Room | null => {
      if (this.inTurn()[0] !== reading) return null;
      const call = this.context.planner.nextCall(condition);
      const texts = () => [...this.inTurn().slice(0, PLANNED_TOGETHER), ...this.upcoming()];
      const mustUse = () =>
        this.context.planner.schedule(texts().map(withPlace)).latestMs < call!.toMs + HEAD_START_MS;
      return { ms: call?.fromMs ?? Infinity, mustUse };
    };
    const order = () => (this.isOverdue(reading) ? Number.MAX_VALUE : condition.chainageM);
    return [{ ...this.message(reading, stage, room), rank: 'first', order }];
  }

  /** A general condition, in the silences that guidance leaves. */
  brief(condition: Condition): Message {
    const room = () => ({ ms: this.spareMs(), mustUse: () => false });
    const reading = new Reading(condition, this.context);
    const topic = `briefing ${condition.id}`;
    return { ...this.message(reading, 'briefing', room), rank: 'briefing', topic };
  }

  /** Whatever changes the outlook makes the next step plan afresh. */
  replan() {
    this.planAgainAtM = -Infinity;
  }

  /** The readings that would be too late if they waited for their first mark, or for the next step. */
  beginEarly({ chainageM, speedKmh }: Vehicle): Message[] {
    if (chainageM < this.planAgainAtM || !this.context.voice.isOn) return [];
    const upcoming = this.upcoming();
    const [next] = upcoming;
    const inMs = this.nextBeginsInMs(upcoming);
    // Long before a text begins, a few looks are enough.
    this.planAgainAtM = chainageM + Math.min(LOOK_AGAIN_M, (speedKmh * KMH * inMs) / 2_000);
    if (!next || inMs > 0) return [];
    this.early.add(next.condition);
    return [...this.hear(next.condition, 'advance'), ...this.beginEarly(this.context.view())];
  }

  /** For how long the voice can talk without holding up a call or a first hearing. */
  spareMs() {
    const beginsInMs = this.nextBeginsInMs(this.upcoming(), true);
    return Math.min(this.context.planner.roomMs(), Math.max(0, beginsInMs));
  }

  /** How soon the next text has to be given to the voice ahead of its mark, or `orAtMark`. */
  private nextBeginsInMs(readings: Reading[], orAtMark = false): number {
    const { planner, view, voice } = this.context;
    const now = view();
    const { chainageM, speedKmh } = now;
    const upcoming = readings.map(withPlace);
    const condition = upcoming[0]?.condition;
    if (!condition || !isUnderWay(now)) return Infinity;

    const speedMps = speedKmh * KMH;
    const neededS = (1.5 * Math.max(...upcoming.map(totalMs))) / 1000;
    const leadM = Math.max(Math.min(EARLIEST_M, EARLIEST_S * speedMps), neededS * speedMps + 300);
    const tooFarMs = (1000 * (condition.chainageM - chainageM - leadM)) / speedMps;
    if (tooFarMs > 0 && !orAtMark) return tooFarMs;

    const before = this.inTurn().filter((reading) => !this.isOverdue(reading));
    const { bestMs, forecast } = planner.schedule([...before.map((r) => r.text()), ...upcoming]);
    const markMs = forecast.msTo(condition.chainageM - condition.triggerBeforeM);
    const fits = before.length === 0 && bestMs >= Math.max(markMs, voice.remainingMs);
    const earlyMs = Math.max(tooFarMs, bestMs - voice.remainingMs - HEAD_START_MS);
    if (!fits) return Math.min(earlyMs, orAtMark ? markMs : Infinity);
    return orAtMark ? markMs : Math.max(1, earlyMs);
  }

  /** The next conditions that have not fallen due. One whose mark lies behind was heard before a restart. */
  private upcoming(): Reading[] {
    const { route, view } = this.context;
    const { chainageM } = view();
    const first = firstFrom(route.conditions, chainageM);
    const found: Reading[] = [];
    for (let i = first; i < route.conditions.length && found.length < PLANNED_TOGETHER; i++) {
      const condition = route.conditions[i]!;
      const isAhead = condition.chainageM - condition.triggerBeforeM > chainageM;
      if (!isAhead || this.heardAtM.has(condition) || this.openReading(condition)) continue;
      const reading = this.readingOf(condition);
      const previous = found.at(-1)?.condition;
      // A text with a long silence before it cannot push the one before.
      const gapMs = previous ? (1000 * (condition.chainageM - previous.chainageM)) / (90 * KMH) : 0;
      if (gapMs > 1.5 * totalMs(reading.text()) + 40_000) break;
      found.push(reading);
    }
    return found;
  }

  private readingOf(condition: Condition) {
    if (!this.planned.has(condition)) {
      this.planned.set(condition, new Reading(condition, this.context));
    }
    return this.planned.get(condition)!;
  }

  private isOverdue(reading: Reading) {
    const { chainageM, endChainageM = chainageM } = reading.condition;
    const isPassed = this.context.view().chainageM > endChainageM + HERE_M;
    return isPassed && (!reading.hasBegun || totalMs(reading.text()) > OVERRUN_MS);
  }

  /** A text is finished before the next begins, and the nearest begins first. */
  private inTurn(): Reading[] {
    if (this.open.length < 2) return this.open;
    const turnOf = (reading: Reading) =>
      this.isOverdue(reading) ? 2 : reading === this.lastToSpeak ? 0 : 1;
    return this.open
      .map((reading) => ({ reading, turn: turnOf(reading) }))
      .sort(
        (a, b) => a.turn - b.turn || a.reading.condition.chainageM - b.reading.condition.chainageM,
      )
      .map(({ reading }) => reading);
  }

  private message(reading: Reading, stage: Stage, room: () => Room | null): Omit<Message, 'rank'> {
    const { view, voice, onHeard } = this.context;
    const { condition } = reading;
    let began: Hearing['began'] = null;
    return {
      next: () => {
        const free = voice.isOn ? room() : { ms: Infinity, mustUse: () => false };
        if (!free) return 'later';
        if (this.lastToSpeak !== reading) reading.interrupted();
        const phrase = reading.next(free);
        if (phrase === 'later') return phrase;
        this.lastToSpeak = reading;
        if (reading.isAtWords) began ??= { chainageM: view().chainageM, atMs: voice.clock.now() };
        return { text: phrase.text, language: phrase.language, conditionId: condition.id };
      },
      ended(ending) {
        if (ending === 'held') began = null;
        return reading.ended(ending);
      },
      onDelivered: (delivery, held) => {
        this.open = this.open.filter((other) => other !== reading);
        this.heardAtM.set(condition, delivery === 'failed' ? null : view().chainageM);
        this.replan();
        onHeard?.({ conditionId: condition.id, stage, delivery, began, held });
      },
    };
  }
}
