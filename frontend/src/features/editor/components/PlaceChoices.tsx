import type { FoundPlace, RouteSection } from '@otn/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import { ShortList } from './ShortList';

type Extent = Pick<RouteSection, 'fromM' | 'toM'>;

export const extentOf = ({ chainageM, endChainageM = chainageM }: FoundPlace): Extent => ({
  fromM: chainageM,
  toM: endChainageM,
});

/** Words that leave a doubt place nothing until a person chooses. Each choice shows on the map. */
export function PlaceChoices({
  words,
  found,
  onChoose,
}: {
  words: string;
  found: FoundPlace;
  onChoose: (extent: Extent) => void;
}) {
  const { t } = useTranslation('words');
  const format = useFormat();
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => void box.current?.scrollIntoView({ block: 'nearest' }), [found]);
  const proposed = extentOf(found);
  const others = found.choices.filter(
    ({ fromM, toM }) => fromM !== proposed.fromM || toM !== proposed.toM,
  );
  const metres = ({ fromM, toM }: Extent) =>
    [...new Set([fromM, toM].map((each) => format.metres(each)))].join(' – ');
  return (
    <div ref={box}>
      <Notice tone="warning" title={words} text={t(`placeDoubt.${found.doubt!}`)}>
        <Button
          compact
          variant="secondary"
          label={t('place.take', { place: metres(proposed) })}
          onPress={() => onChoose(proposed)}
        />
        <ShortList items={others}>
          {(choice) => (
            <Button
              key={`${choice.fromM} ${choice.toM}`}
              compact
              variant="secondary"
              label={[
                choice.name,
                t(found.doubt === 'section' ? 'place.structure' : 'place.take', {
                  place: metres(choice),
                }),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onChoose(choice)}
            />
          )}
        </ShortList>
      </Notice>
    </div>
  );
}
