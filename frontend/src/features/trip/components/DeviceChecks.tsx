import { BatteryState } from 'expo-battery';
import { openSettings } from 'expo-linking';
import { requestBackgroundPermissionsAsync } from 'expo-location';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { CAN_GUIDE_LOCKED, type LocationAccess } from '@/runtime/positions/location-access';
import { usePowerState } from '../hooks/use-device';
import { Check } from './Check';

/** A lit screen with GPS and a map uses this much in two or three hours. */
const LOW_BATTERY = 0.5;

interface LocationCheckProps {
  access: LocationAccess | null;
  onChanged: () => void;
}

export function LocationCheck({ access, onChanged }: LocationCheckProps) {
  const { t } = useTranslation(['drive', 'browser']);
  const check = { icon: 'locate', title: t('depart.location.title') } as const;
  async function allowAlways() {
    const { granted, canAskAgain } = await requestBackgroundPermissionsAsync();
    if (granted) onChanged();
    else if (!canAskAgain) await openSettings();
  }
  if (!access) return <Check {...check} result="open" text={t('depart.location.asking')} />;
  if (access === 'always')
    return <Check {...check} result="ready" text={t('depart.location.always')} />;
  if (access !== 'whileUsing')
    return <Check {...check} result="blocked" text={t(`location.${access}`)} />;
  if (!CAN_GUIDE_LOCKED)
    return (
      <Check
        {...check}
        result="warning"
        text={`${t('depart.location.browser')} ${t('browser:keepScreenOn')}`}
      />
    );
  return (
    <Check {...check} result="warning" text={t('depart.location.whileUsing')}>
      <Button
        compact
        variant="soft"
        label={t('depart.location.allowAlways')}
        onPress={allowAlways}
      />
    </Check>
  );
}

/** For a device on which they were refused. */
export function NoticesCheck() {
  const { t } = useTranslation('drive');
  return (
    <Check
      icon="notifications"
      title={t('depart.notices.title')}
      text={t('depart.notices.refused')}
      result="warning"
    >
      <Button
        compact
        variant="soft"
        label={t('depart.notices.allow')}
        onPress={() => openSettings()}
      />
    </Check>
  );
}

export function BatteryCheck() {
  const { t } = useTranslation('drive');
  const { data } = usePowerState();
  const { batteryLevel = -1, batteryState = BatteryState.UNKNOWN, lowPowerMode } = data ?? {};
  const [state, result] = (() => {
    if (lowPowerMode) return ['saving', 'warning'] as const;
    if (batteryLevel < 0) return ['unknown', 'open'] as const;
    const isPlugged = [BatteryState.CHARGING, BatteryState.FULL].includes(batteryState);
    if (isPlugged) return ['charging', 'ready'] as const;
    return ['unplugged', batteryLevel < LOW_BATTERY ? 'warning' : 'ready'] as const;
  })();
  return (
    <Check
      icon="battery-half"
      title={t('depart.battery.title')}
      text={t(`depart.battery.${state}`, { percent: Math.round(batteryLevel * 100) })}
      result={result}
    />
  );
}
