import { placeAt, readTypedPlace } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components/ui';
import type { Aim } from '../hooks/use-condition-editing';
import { useEditor } from '../hooks/use-editor';

/** A place, typed as metres from the start or as coordinates, or picked on the map. */
export function PlaceField({
  label,
  aim,
  chainageM,
  onClear,
}: {
  label: string;
  aim: Aim;
  chainageM?: number;
  onClear?: () => void;
}) {
  const { t } = useTranslation('editor');
  const { points, conditions, selected, show } = useEditor();
  const [typed, setTyped] = useState<{ text: string; problem?: string }>();

  function take() {
    if (!typed) return;
    if (!typed.text.trim()) {
      onClear?.();
      return setTyped(undefined);
    }
    const place = readTypedPlace(typed.text, points);
    if ('problem' in place) return setTyped({ ...typed, problem: t(`problem.${place.problem}`) });
    const isEnd = 'end' in aim && aim.end === 'end';
    const chainagesM = place.chainagesM.filter((atM) => !isEnd || atM > selected!.chainageM);
    if (chainagesM.length === 0)
      return setTyped({ ...typed, problem: t('problem.endBeforeStart') });
    setTyped(undefined);
    show([placeAt(points, chainagesM[0]!)]);
    conditions.place(aim, chainagesM);
  }

  return (
    <TextField
      label={label}
      placeholder={t('condition.placeHint')}
      value={typed?.text ?? (chainageM === undefined ? '' : `${Math.round(chainageM)} m`)}
      error={typed?.problem}
      editable={points.length > 0}
      selectTextOnFocus
      onChangeText={(text) => setTyped({ text })}
      // Enter leaves the field too.
      onBlur={take}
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
