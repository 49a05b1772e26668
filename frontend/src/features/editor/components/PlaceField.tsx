import { lineBetween, placeAt, readTypedPlace } from '@otn/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useErrorText } from '@/i18n';
import type { Aim } from '../hooks/use-condition-editing';
import { useEditor } from '../hooks/use-editor';
import { usePlaceFromWords } from '../hooks/use-route-words';
import { EntryField } from './EntryField';
import { extentOf, PlaceChoices } from './PlaceChoices';

/** A place, typed as the permit words it, as metres from the start or as coordinates, or picked on the map. */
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
  const { t } = useTranslation(['editor', 'words']);
  const errorText = useErrorText();
  const { part, points, conditions, selected, show } = useEditor();
  const finding = usePlaceFromWords(part);
  const { data: found, variables: words = '' } = finding;
  const isEnd = 'end' in aim && aim.end === 'end';
  /** A choice settles the words in the field, also where the place stays as it was. */
  const [choices, setChoices] = useState(0);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function choose(text: string, { fromM, toM }: ReturnType<typeof extentOf>) {
    show(lineBetween(points, fromM, toM));
    conditions.placeByWords(aim, text, fromM, toM);
  }

  async function takeWords(text: string) {
    const answer = await finding.mutateAsync(text);
    // The selected words were dropped or added meanwhile.
    if ('quote' in aim && !isShown.current) return undefined;
    if ('problem' in answer) return t(`words:place.${answer.problem}`);
    const extent = extentOf(answer);
    if (isEnd && extent.toM <= selected!.chainageM) return t('problem.endBeforeStart');
    if (!answer.doubt) return void choose(text, extent);
    show(lineBetween(points, extent.fromM, extent.toM));
    return t('condition.chooseBelow');
  }

  function take(text: string) {
    finding.reset();
    if (!text) return void onClear?.();
    const place = readTypedPlace(text, points);
    if ('problem' in place) {
      // A kilometre says nothing without its road.
      const namesMore = /\p{L}/u.test(text.replace(/km|kilomet\w*/gi, ''));
      const isWorded = namesMore && ['unreadable', 'roadMarker'].includes(place.problem);
      return isWorded ? takeWords(text).catch(errorText) : t(`problem.${place.problem}`);
    }
    const chainagesM = place.chainagesM.filter((atM) => !isEnd || atM > selected!.chainageM);
    if (chainagesM.length === 0) return t('problem.endBeforeStart');
    show([placeAt(points, chainagesM[0]!)]);
    return void conditions.place(aim, chainagesM);
  }

  return (
    <>
      <EntryField
        key={choices}
        label={label}
        hint={finding.isPending ? t('condition.finding') : hint}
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
      {found && 'chainageM' in found && found.doubt && (
        <PlaceChoices
          words={words}
          found={found}
          onChoose={(extent) => {
            choose(words, extent);
            setChoices(choices + 1);
          }}
        />
      )}
    </>
  );
}
