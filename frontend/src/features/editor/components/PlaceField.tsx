import { placeAt, readTypedPlace } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { Aim } from '../hooks/use-condition-editing';
import { useEditor } from '../hooks/use-editor';
import { EntryField } from './EntryField';

/** A place, typed as metres from the start or as coordinates, or picked on the map. */
export function PlaceField({
  label,
  hint,
  aim,
  chainageM,
  onClear,
}: {
  label: string;
  hint?: string;
  aim: Aim;
  chainageM?: number;
  onClear?: () => void;
}) {
  const { t } = useTranslation('editor');
  const { points, conditions, selected, show } = useEditor();

  function take(text: string) {
    if (!text) return void onClear?.();
    const place = readTypedPlace(text, points);
    if ('problem' in place) return t(`problem.${place.problem}`);
    const isEnd = 'end' in aim && aim.end === 'end';
    const chainagesM = place.chainagesM.filter((atM) => !isEnd || atM > selected!.chainageM);
    if (chainagesM.length === 0) return t('problem.endBeforeStart');
    show([placeAt(points, chainagesM[0]!)]);
    return void conditions.place(aim, chainagesM);
  }

  return (
    <EntryField
      label={label}
      hint={hint}
      placeholder={t('condition.placeHint')}
      value={chainageM === undefined ? '' : `${Math.round(chainageM)} m`}
      editable={points.length > 0}
      take={take}
      trailing={
        <IconButton
          icon="locate"
          tone="accent"
          label={t('condition.pick')}
          onPress={() => conditions.setAim(aim)}
        />
      }
    />
  );
}
