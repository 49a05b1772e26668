import { conditionFromRow, LIMITS, problemsOnRoute, type ConditionTable } from '@otn/domain';
import { withProposal } from '@otn/domain/proposing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, Stack, Text } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { guessLanguage } from '../services/language';
import { ConditionLine } from './ConditionLine';
import { ShortList } from './ShortList';

/** A table as it would be taken, with each cell that could not be. */
export function TableDialog({ table, onClose }: { table: ConditionTable; onClose: () => void }) {
  const { t } = useTranslation(['editor', 'errors']);
  const { points, pdf, conditions, draft, goTo } = useEditor();
  const [rows] = useState(() => {
    const language = guessLanguage(table.rows.map(({ text }) => text).join(' ')) ?? pdf.language;
    return table.rows.map((row) => ({
      row: row.row,
      problems: problemsOnRoute(row, points),
      condition: row.text
        ? withProposal(conditionFromRow(row, points, { id: randomUUID(), language }))
        : undefined,
    }));
  });
  const added = rows.flatMap(({ condition }) => condition ?? []);
  const isTooMany = draft.conditions.length + added.length > LIMITS.conditions;
  const problemsFirst = [...rows].sort(
    (a, b) => Math.sign(b.problems.length) - Math.sign(a.problems.length),
  );

  const { ignoredSheets, ignoredColumns, ignoredRows } = table;
  const leftOut = [
    ignoredSheets.length > 0 && t('table.ignoredSheets', { sheets: ignoredSheets.join(', ') }),
    ignoredColumns.length > 0 && t('table.ignored', { columns: ignoredColumns.join(', ') }),
    ignoredRows.length > 0 && t('table.ignoredRows', { rows: ignoredRows.join(' / ') }),
  ].filter(Boolean);

  function take() {
    conditions.editAll((all) => [...all, ...added]);
    goTo('conditions');
    onClose();
  }

  return (
    <ConfirmDialog
      wide
      title={t('table.title')}
      confirmLabel={t('table.take', { count: added.length })}
      disabled={added.length === 0 || isTooMany}
      onConfirm={take}
      onClose={onClose}
    >
      {isTooMany && <Notice tone="danger" text={t('errors:tooMany')} />}
      {points.length === 0 && <Notice tone="warning" text={t('conditions.routeFirst')} />}
      {leftOut.length > 0 && <Notice tone="warning" text={leftOut.join('\n')} />}
      <ShortList items={problemsFirst}>
        {({ row, condition, problems }) => (
          <Stack key={row} gap="xs">
            {condition && <ConditionLine condition={condition} />}
            {problems.map(({ column, code, value }) => (
              <Text key={column} variant="small" tone="danger">
                {t('table.problem', {
                  row,
                  value: value.slice(0, 60),
                  reason: t(`problem.${code}`),
                })}
              </Text>
            ))}
          </Stack>
        )}
      </ShortList>
    </ConfirmDialog>
  );
}
