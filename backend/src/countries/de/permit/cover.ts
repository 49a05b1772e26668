import { coverSheetSchema, type CoverSheet } from '@otn/domain';
import { unwrapText, pitchOf, type Line } from '@otn/domain/pages';
import type { StatedPermit } from '../../stated-permit.types';
import { validity } from './validity';

/** A scan may lose the underscores. `A` stands for an application, `B` for a permit. */
const NUMBER = /(?<!\d)(20\d{9})[_ -]{0,3}([AB])[_ -]{0,3}([\dO]\d)(?!\d)/g;
const LABELS = {
  number:
    'Bescheid(?:version|-?nummer|-?Nr\\.)|Erlaubnis-?(?:nummer|Nr\\.)|Aktenzeichen|Permit (?:number|no\\.)',
  authority: '(?:Genehmigungs|Erlaubnis|Ausstellende |Zuständige )?behörde|Authority',
  haulier: 'Firma|Antragsteller(?:in)?|Erlaubnisinhaber(?:in)?|Unternehmen|Haulier',
  loadDescription: '(?:Art der )?Ladung|Ladegut|Load',
};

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
      id: id!,
      value: `${id}_${kind}_${version!.replace('O', '0')}`,
      line,
    })),
  );
  // A permit may name others, but its own number stands on every page, and no later version on any.
  const counts = new Map<string, number>();
  for (const { id, value } of found)
    counts.set(id, (counts.get(id) ?? 0) + (value.includes('B') ? 1 : 0));
  return found.sort(
    (a, b) => counts.get(b.id)! - counts.get(a.id)! || b.value.localeCompare(a.value),
  )[0];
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
