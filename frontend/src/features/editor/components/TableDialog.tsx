import { LIMITS, type ConditionTable } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ErrorState, Notice, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { useTableRows } from '../hooks/use-table-rows';
import { guessLanguage } from '../services/language';
import type { TakenRow } from '../services/table-rows';
import { ConditionLine } from './ConditionLine';
import { ShortList } from './ShortList';

const needsALook = ({ problems, check, unknownPart, unplaced, isRepeat }: TakenRow) =>
  Number(problems.length > 0 || !!check || !!unknownPart || !!unplaced || !!isRepeat);

/** A table as it would be taken, with each cell that could not be. */
export function TableDialog({ table, onClose }: { table: ConditionTable; onClose: () => void }) {
  const { t } = useTranslation(['editor', 'errors', 'words']);
  const styles = useStyles();
  const { points, pdf, session, part, draft, goTo } = useEditor();
  const language = guessLanguage(table.rows.map(({ text }) => text).join(' ')) ?? pdf.language;
  const {
    data: rows = [],
    isPending,
    error,
    refetch,
  } = useTableRows(table, draft, part.id, language);
  const added = rows.flatMap(({ condition }) => condition ?? []);
  const isTooMany = draft.conditions.length + added.length > LIMITS.conditions;
  const problemsFirst = [...rows].sort((a, b) => needsALook(b) - needsALook(a));

  const { ignoredSheets, ignoredColumns, ignoredRows } = table;
  const leftOut = [
    ignoredSheets.length > 0 && t('table.ignoredSheets', { sheets: ignoredSheets.join(', ') }),
    ignoredColumns.length > 0 && t('table.ignored', { columns: ignoredColumns.join(', ') }),
    ignoredRows.length > 0 && t('table.ignoredRows', { rows: ignoredRows.join(' / ') }),
  ].filter(Boolean);

  function take() {
    session.edit((last) => ({
      ...last,
      conditions: [...last.conditions, ...added],
      checks: [...last.checks, ...rows.flatMap(({ check }) => check ?? [])],
    }));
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
      {isPending && <Notice text={t('words:table.placing')} />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {isTooMany && <Notice tone="danger" text={t('errors:tooMany')} />}
      {points.length === 0 && <Notice tone="warning" text={t('conditions.routeFirst')} />}
      {leftOut.length > 0 && <Notice tone="warning" text={leftOut.join('\n')} />}
      <ShortList items={problemsFirst}>
        {({ row, condition, problems, check, unknownPart, unplaced, isRepeat }, index) => (
          <Stack key={index} gap="xs" style={styles.row}>
            {check?.place?.doubt && (
              <Text variant="small" tone="warning">
                {t(`words:placeDoubt.${check.place.doubt}`)}
              </Text>
            )}
            {unknownPart && (
              <Text variant="small" tone="danger">
                {t('words:table.unknownPart', { row, part: unknownPart })}
              </Text>
            )}
            {(isRepeat || unplaced) && (
              <Text variant="small" tone="warning">
                {unplaced === 'notFound'
                  ? t('words:place.notOnLine')
                  : t(`table.${unplaced ?? 'repeat'}`, { row })}
              </Text>
            )}
            {problems.map(({ column, code, value }) => (
              <Text key={column} variant="small" tone="danger">
                {t('table.problem', {
                  row,
                  value: value.slice(0, 60),
                  reason: code === 'passedTwice' ? t('pass.text') : t(`problem.${code}`),
                })}
              </Text>
            ))}
            {condition && <ConditionLine condition={condition} />}
          </Stack>
        )}
      </ShortList>
    </ConfirmDialog>
  );
}

const useStyles = makeStyles(({ space }) => ({ row: { marginBottom: space.md } }));
