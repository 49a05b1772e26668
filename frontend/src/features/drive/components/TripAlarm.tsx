import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BackToTripButton } from '@/features/trip/components/BackToTripButton';
import { useObservable } from '@/lib/use-observable';
import type { PermitTrip } from '@/runtime/trip/permit-trip';
import { activeTrip } from '@/runtime/trip/trips';
import { useAppSelector } from '@/store';
import { selectRunningTrip, type StoredTrip } from '@/store/slices/trip.slice';
import { useTheme } from '@/theme';
import { alarmOf, ALARMS } from '../alarm';
import { usePermitTrouble } from '../hooks/use-permit-trouble';
import { Banner } from './Banner';

function Alarm({ trip, stored }: { trip: PermitTrip; stored: StoredTrip }) {
  const { t } = useTranslation(['drive', 'warnings']);
  const { colors } = useTheme();
  const { view } = useObservable(trip.guidance.scene);
  const alarm = alarmOf(view);
  const trouble = usePermitTrouble(stored);
  // A driver who has stopped for a changed permit needs the screen, to read it or to show it.
  const news = alarm
    ? ALARMS[alarm]
    : trouble && view.speedKmh > 0 && ({ icon: 'document-text', title: trouble } as const);
  if (!news) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colors.danger }}>
      <Banner
        testID="trip-alarm"
        tone="danger"
        icon={news.icon}
        title={t(news.title)}
        text={t('stopSafely')}
        flat
      >
        <BackToTripButton variant="secondary" />
      </Banner>
    </SafeAreaView>
  );
}

/** Drive's red banner, above whichever other screen the driver has open. */
export function TripAlarm() {
  const trip = useObservable(activeTrip);
  const stored = useAppSelector(selectRunningTrip);
  const isOnDrive = usePathname() === '/drive';
  return trip && trip.id === stored?.id && !isOnDrive ? (
    <Alarm trip={trip} stored={stored} />
  ) : null;
}
