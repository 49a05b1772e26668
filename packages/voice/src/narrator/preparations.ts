import { rulesOf, type Condition, type Rule, type RuleKind } from '@otn/domain';
import { firstFrom, KMH, type Vehicle } from '@otn/guidance';
import type { Message } from '../queue/message';
import type { Context } from './context';
import type { Readings } from './readings';

/** How many seconds ahead a rule is first named, so that there is time to meet it. */
const LEADS_S: Partial<Record<RuleKind, number>> = { lowerLoad: 120, police: 300, phone: 300 };
/** An escort has to get ahead and close the bridge or the other side of the road. */
const ESCORT_LEADS_S = { ...LEADS_S, alone: 150, showSign: 90 };
const LONGEST_LEAD_S = 300;

interface Preparation {
  chainageM: number;
  condition: Condition;
  rules: Rule[];
  leadS: number;
}

/** An early word on what needs preparing. The condition itself is read later, as any other. */
export class Preparations {
  private left: Preparation[];

  constructor(
    private readonly context: Context,
    private readonly readings: Readings,
  ) {
    const leads = context.mode === 'escort' ? ESCORT_LEADS_S : LEADS_S;
    this.left = context.route.conditions.flatMap((condition) => {
      const rules = condition.rules ? rulesOf(condition).filter(({ kind }) => leads[kind]) : [];
      const leadS = Math.max(...rules.map(({ kind }) => leads[kind]!));
      return rules.length > 0 ? { chainageM: condition.chainageM, condition, rules, leadS } : [];
    });
  }

  due({ chainageM, speedKmh }: Vehicle): Message[] {
    const speedMps = speedKmh * KMH;
    const from = firstFrom(this.left, chainageM);
    const to = firstFrom(this.left, chainageM + LONGEST_LEAD_S * speedMps);
    if (from === to) return [];
    const due = this.left
      .slice(from, to)
      .filter((preparation) => preparation.chainageM - chainageM <= preparation.leadS * speedMps);
    if (due.length > 0) this.left = this.left.filter((preparation) => !due.includes(preparation));
    return due.map((preparation) => ({ rank: 'notice', next: () => this.phrase(preparation) }));
  }

  private phrase({ condition, rules }: Preparation) {
    const { view, wording, pace } = this.context;
    const aheadM = condition.chainageM - view().chainageM;
    const isAnnounced = this.readings.early.has(condition) || aheadM <= condition.triggerBeforeM;
    if (isAnnounced) return null;
    const phrase = { ...wording().preparation(rules, aheadM), conditionId: condition.id };
    return pace.durationMs(phrase) <= this.readings.spareMs() ? phrase : 'later';
  }
}
