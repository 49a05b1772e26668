import { withRules } from '../conditions/rule-list';
import { suggestFromText } from '../drafting/wording';
import type { Condition } from '../schemas/route';

export type Proposal = Pick<Condition, 'category' | 'speedLimitKmh' | 'rules'>;

/** What a condition's words ask, in German or English. A person confirms it before release. */
export function proposeFromWords(text: string): Proposal {
  const { category, speedLimitKmh: kmh } = suggestFromText(text);
  return withRules<Proposal>({ category }, kmh ? [{ kind: 'speedLimit', kmh }] : []);
}
