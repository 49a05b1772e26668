import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui';
import { OfflineCard } from '@/features/offline/components/OfflineCard';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { PartList } from '@/features/permit-detail/components/PartList';
import { PermitNotices } from '@/features/permit-detail/components/PermitNotices';
import { PermitTab } from '@/features/permit-detail/components/PermitTab';
import { RevisionNotice } from '@/features/permit-detail/components/RevisionNotice';
import { TripActions } from '@/features/permit-detail/components/TripActions';
import { useShownPermit } from '@/features/permit-detail/hooks/use-shown-permit';
import { useLayout } from '@/theme';
import { CoverSheetFacts } from '../components/CoverSheetFacts';
import { Notes } from '../components/Notes';

export function CoverSheetScreen() {
  const { permit } = useShownPermit();
  const isReleased = permit.revision > 0;
  const hasColumns = useLayout().fitsColumns && isReleased;

  return (
    <PermitTab>
      <PermitNotices permit={permit} />
      <RevisionNotice permit={permit} />
      <OutboxNotice permitId={permit.id} />
      <Stack gap="xl" style={hasColumns && styles.columns}>
        {isReleased && (
          <Stack grow={hasColumns}>
            <OfflineCard permitId={permit.id} />
            <TripActions permit={permit} />
            <PartList />
          </Stack>
        )}
        <Stack gap="lg" grow={hasColumns}>
          <CoverSheetFacts permit={permit} />
          <Notes permit={permit} />
        </Stack>
      </Stack>
    </PermitTab>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row-reverse' } });
