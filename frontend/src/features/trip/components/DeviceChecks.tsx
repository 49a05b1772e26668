import { baseLanguage, type Delivery } from '@otn/voice';
import { BatteryState } from 'expo-battery';
import { openSettings } from 'expo-linking';
import { requestBackgroundPermissionsAsync } from 'expo-location';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { isLanguage, LANGUAGE_NAMES } from '@/i18n';
import { CAN_GUIDE_LOCKED, type LocationAccess } from '@/runtime/positions/location-access';
import { currentWording } from '@/runtime/speech/current-wording';
import { useAppSelector } from '@/store';
import { useInstalledVoices, usePowerState } from '../hooks/use-device';
import { Check } from './Check';

/** A lit screen with GPS and a map uses this much in two or three hours. */
const LOW_BATTERY = 0.5;

const languageName = (code: string) => (isLanguage(code) ? LANGUAGE_NAMES[code] : code);

export function SoundCheck() {
  const { t } = useTranslation('drive');
  const isOn = useAppSelector(({ settings }) => settings.voiceOn && settings.volume > 0);
  const [delivery, setDelivery] = useState<Delivery>();
  const { play } = useReadAloud((_, delivered) => setDelivery(delivered));
  const state = !isOn ? 'voiceOff' : (delivery ?? 'untried');
  const result = state === 'spoken' ? 'ready' : state === 'untried' ? 'open' : 'warning';
  function playCheck() {
    const wording = currentWording();
    play([{ id: 'check', phrases: [wording.phrase(wording.t('soundCheck'))] }]);
  }
  return (
    <Check
      icon="volume-high"
      title={t('depart.sound.title')}
      text={t(`depart.sound.${state}`)}
      result={result}
    >
      <Button
        compact
        variant="soft"
        icon="play"
        label={t('depart.sound.play')}
        onPress={playCheck}
      />
    </Check>
  );
}

/** @param languages those of the permit's conditions */
export function VoicesCheck({ languages }: { languages: string[] }) {
  const { t, i18n } = useTranslation('drive');
  const { data: installed } = useInstalledVoices();
  const needed = [...new Set([i18n.language, ...languages].map(baseLanguage))];
  const missing = needed.filter((language) => installed && !installed.has(language));
  const names = (missing.length > 0 ? missing : needed).map(languageName).join(', ');
  return (
    <Check
      icon="language"
      title={t('depart.voices.title')}
      text={missing.length > 0 ? t('depart.voices.missing', { languages: names }) : names}
      result={!installed ? 'open' : missing.length > 0 ? 'warning' : 'ready'}
    />
  );
}

interface LocationCheckProps {
  access: LocationAccess | null;
  onChanged: () => void;
}

export function LocationCheck({ access, onChanged }: LocationCheckProps) {
  const { t } = useTranslation('drive');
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
    return <Check {...check} result="warning" text={t('depart.location.browser')} />;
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
