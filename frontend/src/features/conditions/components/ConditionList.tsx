import type { Condition } from '@otn/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Badge, EmptyState, Icon } from '@/components/ui';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { currentWording } from '@/runtime/speech/current-wording';
import { useAppSelector } from '@/store';
import { selectAnnouncedIds } from '@/store/slices/trip.slice';
import { makeStyles } from '@/theme';
import { ConditionCard } from './ConditionCard';

interface ConditionListProps {
  conditions: readonly Condition[];
  /** Flags what the current trip on this permit and part has announced. */
  permitId?: string;
  partId?: string;
  header?: ReactElement;
}

/** A list that scrolls by itself. A tap reads a condition aloud, and another stops it. */
export function ConditionList({ conditions, permitId, partId, header }: ConditionListProps) {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const announcedIds = useAppSelector((state) => selectAnnouncedIds(state, permitId, partId));
  const { playingId, play, stop } = useReadAloud();

  function renderItem({ item }: { item: Condition }) {
    const isPlaying = item.id === playingId;
    const read = () => play([{ id: item.id, phrases: currentWording().announcement(item) }]);
    return (
      <ConditionCard
        condition={item}
        onPress={isPlaying ? stop : read}
        trailing={
          <Icon
            name={isPlaying ? 'stop-circle' : 'volume-high-outline'}
            label={t(isPlaying ? 'stop' : 'play')}
            tone="accent"
            size={26}
          />
        }
      >
        {announcedIds?.includes(item.id) && (
          <Badge tone="success" icon="checkmark" label={t('spoken')} />
        )}
      </ConditionCard>
    );
  }

  return (
    <FlatList
      data={conditions}
      extraData={[playingId, announcedIds]}
      renderItem={renderItem}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="list" title={t('none')} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
}));
