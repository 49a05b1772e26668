import { placeAt } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';

const ARROWS = '↑↗→↘↓↙←↖';

export function PassDialog() {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { conditions, points } = useEditor();
  const question = conditions.passQuestion;
  if (!question) return null;
  return (
    <Dialog title={t('pass.title')} text={t('pass.text')} onClose={conditions.dropPassQuestion}>
      {question.chainagesM.map((chainageM, index) => {
        const arrow =
          ARROWS[Math.round(placeAt(points, chainageM).headingDeg / 45) % ARROWS.length];
        return (
          <Button
            key={chainageM}
            variant="soft"
            label={`${t('pass.choice', { number: index + 1, place: format.metres(chainageM) })}  ${arrow}`}
            onPress={() => conditions.place(question.aim, [chainageM])}
          />
        );
      })}
    </Dialog>
  );
}
