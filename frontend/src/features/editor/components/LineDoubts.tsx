import { lineBetween, measureDraft, type Check, type DraftPart } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { doubtedPieces } from '../hooks/use-shown-check';

/** Why pieces of a line that was found from words may be wrong, until it is confirmed. */
export function LineDoubts({ check, part }: { check: Check; part: DraftPart }) {
  const { t } = useTranslation(['words', 'editor']);
  const { show } = useEditor();
  const points = measureDraft(part.route);
  const isWhereRead = !!doubtedPieces(check, points);
  if (check.done) return null;
  return check.line?.doubts.map(({ code, words, fromM, toM }, index) => (
    <Notice key={index} tone="warning" text={t(`routeDoubt.${code}`, { words })}>
      {isWhereRead && (
        <Button
          compact
          variant="secondary"
          label={t('editor:show')}
          onPress={() => show(lineBetween(points, fromM, toM))}
        />
      )}
    </Notice>
  ));
}
