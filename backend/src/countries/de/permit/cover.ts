import { coverSheetSchema, parseDay, type CoverSheet, type ReadingDoubt } from '@otn/domain';
import { unwrapText, pitchOf, type Line } from '@otn/domain/pages';
import type { StatedPermit } from '../../stated-permit.types';

/** A scan may lose the underscores. `A` stands for an application, `B` for a permit. */
const NUMBER = /(?<!\d)(20\d{9})[_ ]{0,3}([AB])[_ ]{0,3}([\dO]\d)(?!\d)/g;
const LABELS = {
  number:
    'Bescheid(?:version|-?nummer|-?Nr\\.)|Erlaubnis-?(?:nummer|Nr\\.)|Aktenzeichen|Permit (?:number|no\\.)',
  authority: '(?:Genehmigungs|Erlaubnis|Ausstellende |Zuständige )?behörde|Authority',
  haulier: 'Firma|Antragsteller(?:in)?|Erlaubnisinhaber(?:in)?|Unternehmen|Haulier',
  loadDescription: '(?:Art der )?Ladung|Ladegut|Load',
};

const DAY = String.raw`\d\d?\. ?\d\d?\. ?(?:\d{4}|\d\d)(?!\d)|\d{4}-\d\d-\d\d|\d\d?\. ?\p{L}{3,}\.? \d{4}`;
const TIME = String.raw`(?:,? \(?\d\d?[.:]\d\d(?: Uhr)?\)?,?)?`;
const PERIOD = new RegExp(
  String.raw`(${DAY})${TIME}\s+(?:[\p{L}]+ ){0,2}?(?:(?:bis|Ende|to|until|–|-)(?:\s(?:einschließlich|einschl\.|zum|\p{L}+tag,|Mittwoch,|den))*:?\s+)?(${DAY})|(${DAY})[–-](${DAY})`,
  'giu',
);
/** How much of the text before a period says whose it is. */
const LEAD_CHARS = 110;
const APPLIED = /beantragt|antragszeitraum|gewünscht/i;
const GRANTED = /erteilt|genehmigt|bewilligt|befristet|abweichend|festgesetzt/i;
const VALID = /valid|geltung|gültig|gilt\b|erlaubnis/i;
const ASKED = /für die zeit|zeitraum/i;

function rankOf(lead: string) {
  // Only the last sentence or label counts, and the one before it if that says nothing.
  for (const words of [lead.slice(lead.lastIndexOf('\n') + 1), lead]) {
    if (/baustelle|sperrung|ferien|§ ?70|versicherung/i.test(words)) return 0;
    if (GRANTED.test(words)) return 4;
    if (APPLIED.test(words)) return 1;
    if (VALID.test(words)) return 3;
    if (ASKED.test(words)) return 2;
  }
  return 0;
}

/** Granted dates go before those applied for, and of two alike the later one stands. */
function validity(lines: readonly Line[]) {
  const periods = lines.flatMap((line, at) => {
    if (!/\d\.|\d-\d/.test(line.text)) return [];
    const before = lines[at - 1]?.text ?? '';
    const text = `${before}\n${line.text}\n${lines[at + 1]?.text ?? ''}`;
    PERIOD.lastIndex = 0;
    return [...text.slice(before.length).matchAll(PERIOD)].flatMap(
      ({ 0: whole, index, ...days }) => {
        const start = before.length + index;
        const [validFrom, validTo] = [days[1] ?? days[3], days[2] ?? days[4]].map((day) =>
          parseDay(day!),
        );
        const verb = /^[^.\n]*/.exec(text.slice(start + whole.length))![0];
        const rank = rankOf(`${text.slice(Math.max(0, start - LEAD_CHARS), start)} ${verb}`);
        return index <= line.text.length && validFrom && validTo && rank
          ? [{ validFrom, validTo, rank, line }]
          : [];
      },
    );
  });
  const best = periods.reduce((a, b) => (b.rank >= a!.rank ? b : a), periods[0]);
  if (!best) return undefined;
  const { validFrom, validTo, rank, line } = best;
  const hasRival = periods.some(
    (each) => each.rank === rank && (each.validFrom !== validFrom || each.validTo !== validTo),
  );
  const doubts: ReadingDoubt[] = hasRival ? ['twoPeriods'] : rank < 3 ? ['appliedDates'] : [];
  return { values: { validFrom, validTo }, line, doubts };
}

/** The value after a label or, where the label is a heading, under it. */
function labelled(lines: readonly Line[], labels: string) {
  const label = new RegExp(`^(?:\\d+\\. )?(?:${labels})(?: ?: ?|$)`, 'i');
  for (const [at, line] of lines.entries()) {
    const index = line.cells.findIndex(({ text }) => label.test(text));
    if (index < 0) continue;
    const own = line.cells[index]!;
    const beside = own.text.replace(label, '') ? own : line.cells[index + 1];
    const rows = beside ? [beside.text.replace(label, '')] : [];
    for (
      let next = at + 1;
      lines[next] && pitchOf(lines[next - 1]!, lines[next]!)! < (rows.length ? 1.55 : 2.8);
      next++
    ) {
      const below = lines[next]!.cells.find(
        ({ left }) => Math.abs(left - (beside ?? own).left) < 2,
      );
      const isOwn =
        below &&
        !/:|^\d+\. /.test(below.text) &&
        (beside !== own || !rows.length) &&
        (!beside || below === lines[next]!.cells[0]);
      if (!isOwn) break;
      rows.push(below.text);
    }
    const value = unwrapText(rows.join('\n'));
    if (value && !/^[^,]*:/.test(value)) return { value, line };
  }
  return undefined;
}

function permitNumber(lines: readonly Line[]) {
  const found = lines.flatMap((line) =>
    [...line.text.matchAll(NUMBER)].map(([, id, kind, version]) => ({
      value: `${id}_${kind}_${version!.replace('O', '0')}`,
      line,
    })),
  );
  // A new version also names the one that it replaces, but its own stands on every page.
  const counts = new Map<string, number>();
  for (const { value } of found)
    counts.set(value, (counts.get(value) ?? 0) + (value.includes('B') ? 1 : 0));
  return found.sort((a, b) => counts.get(b.value)! - counts.get(a.value)!)[0];
}

export function printedCover(lines: readonly Line[]): StatedPermit['cover'] {
  const period = validity(lines.filter(({ furniture }) => !furniture)) ?? validity(lines);
  const cover: StatedPermit['cover'] = {
    values: { ...period?.values },
    lines: period ? [period.line] : [],
    doubts: period?.doubts ?? [],
  };
  for (const [field, labels] of Object.entries(LABELS) as [keyof CoverSheet, string][]) {
    const found = (field === 'number' && permitNumber(lines)) || labelled(lines, labels);
    if (!found || !coverSheetSchema.shape[field].safeParse(found.value).success) continue;
    cover.values[field] = found.value;
    cover.lines.push(found.line);
  }
  return cover;
}
