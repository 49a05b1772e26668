import type { Condition, TripEvent } from '@otn/domain';
import type { GuidanceEvent, GuidanceView } from '@otn/guidance';
import type { Delivery, Message, Rank, VoiceQueue } from '@/runtime/speech/voice-queue';
import type { Wording } from '@/runtime/speech/wording';
import type { PermitTrouble } from './permit-trouble';

type Stage = NonNullable<TripEvent['stage']>;

export interface NarratorOptions {
  voice: VoiceQueue;
  wording(): Wording;
  /** Where the vehicle is at this very moment. */
  view(): GuidanceView;
  condition(id: string): Condition | undefined;
  /** A route that no authority approved: leaving it is no reason to stop. */
  free?: boolean;
  onDelivered?(conditionId: string, stage: Stage, delivery: Delivery): void;
}

type Remark =
  | PermitTrouble
  | `gps${'Lost' | 'Gone' | 'Found'}`
  | ('joined' | 'notBegun' | 'deviated' | 'leftRoute' | 'returned' | 'wrongWay')
  | ('paused' | 'resumed' | 'revisionTaken' | 'arrived');

/** A reminder or a turn this far behind the vehicle is no longer worth saying. */
const BEHIND_M = 15;

/** Turns the engine's events into what the voice says, for a trip and its simulation alike. */
export class Narrator {
  /** Announced, but not yet read to the end. */
  private readonly owed = new Set<string>();
  /** Announced, and its reading failed or came too late to be said. */
  private readonly unheard = new Set<string>();
  /** Read in full since its reminder fell due, which makes the reminder needless. */
  private readonly justRead = new Set<string>();

  constructor(private readonly options: NarratorOptions) {}

  /** What a restart would lose. */
  get owedIds() {
    return [...this.owed];
  }

  /** Returns whether there was anything to say. */
  narrate(events: readonly GuidanceEvent[]): boolean {
    const messages = events.flatMap((event) => {
      if (!event.stale) return this.messagesFor(event);
      if (event.type === 'condition') this.unheard.add(event.conditionId);
      return [];
    });
    const count = events.filter(({ type }) => type === 'missed').length;
    if (count > 0) messages.push(this.line('first', ({ t }) => t('missed', { count })));
    this.say(messages);
    return messages.length > 0;
  }

  /** Says what was still owed when the app was killed. */
  catchUp(conditionIds: readonly string[]) {
    this.say(conditionIds.flatMap((id) => this.hearing(id, 'advance')));
  }

  brief(conditions: readonly Condition[]) {
    const { wording, onDelivered } = this.options;
    this.say(
      conditions.map((condition) => ({
        rank: 'briefing',
        topic: `briefing ${condition.id}`,
        compose: () => wording().announcement(condition),
        onDelivered: (delivery) => onDelivered?.(condition.id, 'briefing', delivery),
      })),
    );
  }

  tell(remark: Remark, rank: Rank) {
    this.say([this.remark(remark, rank)]);
  }

  hush() {
    [this.owed, this.unheard, this.justRead].forEach((ids) => ids.clear());
    this.options.voice.withdraw(this);
  }

  private say(messages: Message[]) {
    if (messages.length === 0) return;
    this.options.voice.say(...messages.map((message) => ({ ...message, owner: this })));
  }

  private line(rank: Rank, words: (wording: Wording) => string | false, topic?: string): Message {
    const compose = () => {
      const wording = this.options.wording();
      const text = words(wording);
      return text ? [wording.phrase(text)] : [];
    };
    return { rank, topic, compose };
  }

  private remark(remark: Remark, rank: Rank, topic?: string) {
    return this.line(rank, ({ t }) => t(remark), topic);
  }

  private messagesFor(event: GuidanceEvent): Message[] {
    const { view, condition, free } = this.options;
    switch (event.type) {
      case 'condition':
        return event.stage === 'advance' || this.unheard.has(event.conditionId)
          ? this.hearing(event.conditionId, event.stage)
          : this.reminder(event.conditionId);
      case 'repeat':
        return this.hearing(event.conditionId, 'repeat');
      case 'inForce':
        return [...event.conditionIds, ...event.aheadIds].flatMap((id) =>
          this.hearing(id, 'inForce'),
        );
      case 'stretchEnd': {
        const ended = condition(event.conditionId);
        // After the first hearings, so that no stretch ends before it was read out.
        return ended ? [this.line('reminder', ({ t }) => t(`stretchEnded.${ended.category}`))] : [];
      }
      case 'slowDown': {
        const limit = condition(event.conditionId);
        if (!limit) return [];
        const words = ({ t, leadIn }: Wording) =>
          view().speedKmh > event.limitKmh &&
          `${t('slowDown')} ${leadIn(limit, view().chainageM).text}`;
        return [this.line('urgent', words)];
      }
      case 'overspeed': {
        const words = ({ t, speed }: Wording) =>
          view().speedKmh > event.limitKmh && t('overspeed', { speed: speed(event.limitKmh) });
        return [this.line('urgent', words, 'overspeed')];
      }
      case 'turn': {
        const imminent = event.stage === 'imminent';
        const words = ({ turn }: Wording) => {
          const { status, chainageM } = view();
          const aheadM = event.maneuver.chainageM - chainageM;
          if (status !== 'onRoute' || aheadM < -BEHIND_M) return false;
          return turn(event.maneuver, aheadM, imminent, event.following).text;
        };
        return [this.line(imminent ? 'urgent' : 'notice', words, `${event.maneuver.chainageM}`)];
      }
      case 'state':
        if (event.state === 'deviated') {
          return [this.remark(free ? 'leftRoute' : 'deviated', 'alarm', 'route')];
        }
        if (event.state === 'finished' && !event.byHand) return [this.remark('arrived', 'notice')];
        if (event.state !== 'onRoute' || free) return [];
        return [
          this.remark(event.previous === 'toStart' ? 'joined' : 'returned', 'first', 'route'),
        ];
      case 'gps':
        if (view().status === 'toStart' || view().paused) return [];
        return [this.remark(event.weak ? 'gpsLost' : 'gpsFound', 'first', 'gps')];
      case 'estimatingStopped':
        return [this.remark('gpsGone', 'first', 'gps')];
      case 'wrongWay':
        return [this.remark('wrongWay', 'alarm')];
      case 'notBegun':
        return [this.remark('notBegun', 'alarm')];
      case 'paused':
      case 'resumed':
        return [this.remark(event.type, 'first', 'rest')];
      default:
        return [];
    }
  }

  /** A condition in full. It is never dropped: said late, its lead-in says how far back it was. */
  private hearing(id: string, stage: Stage): Message[] {
    const { wording, view, onDelivered } = this.options;
    const condition = this.options.condition(id);
    if (!condition || this.owed.has(id)) return [];
    this.owed.add(id);
    this.unheard.delete(id);
    return [
      {
        rank: 'first',
        compose: () => {
          this.justRead.add(id);
          return wording().announcement(condition, view().chainageM);
        },
        onDelivered: (delivery) => {
          this.owed.delete(id);
          if (delivery === 'failed') this.unheard.add(id);
          onDelivered?.(id, stage, delivery);
        },
      },
    ];
  }

  private reminder(id: string): Message[] {
    const condition = this.options.condition(id);
    if (!condition) return [];
    const stillReading = this.owed.has(id);
    this.justRead.delete(id);

    const compose = (pressed: boolean) => {
      const view = this.options.view();
      const wording = this.options.wording();
      const endM = condition.endChainageM ?? condition.chainageM;
      if (this.justRead.has(id) || view.chainageM > endM + BEHIND_M) return [];
      const readingM = (view.speedKmh / 3600) * wording.speakingMs(condition);
      const holdsUpNext = [view.next, view.afterNext].some((ahead) => {
        const dueInM = ahead ? ahead.distanceM - ahead.condition.triggerBeforeM : 0;
        return dueInM > 0 && dueInM < readingM;
      });
      return pressed || stillReading || holdsUpNext
        ? [wording.leadIn(condition, view.chainageM)]
        : wording.announcement(condition, view.chainageM);
    };
    const onDelivered = (delivery: Delivery) =>
      this.options.onDelivered?.(id, 'reminder', delivery);
    return [{ rank: 'reminder', compose, onDelivered }];
  }
}
