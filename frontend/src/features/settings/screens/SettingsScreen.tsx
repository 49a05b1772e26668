import { useTranslation } from 'react-i18next';
import { Card, Choice, ListCard, ListRow, Screen, Section, Text, Toggle } from '@/components/ui';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { LastRecording } from '@/features/drive/components/LastRecording';
import { EscortVehicleRow } from '@/features/navigation/components/EscortVehicleRow';
import { useAppSelector } from '@/store';
import { useSettings } from '@/store/use-settings';
import { LanguageRow } from '../components/LanguageRow';
import { PasswordRow } from '../components/PasswordRow';
import { StorageSettings } from '../components/StorageSettings';
import { VoiceSettings } from '../components/VoiceSettings';

const UNITS = ['metric', 'imperial'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const user = useAppSelector((state) => state.account.user);
  const [settings, change] = useSettings();
  return (
    <Screen title={t('common:tabs.settings')} edges={['top', 'right']}>
      <ListCard>
        {user && (
          <ListRow
            icon="person"
            title={user.name || user.email}
            subtitle={user.name && user.email}
          />
        )}
        <LanguageRow />
        <PasswordRow />
      </ListCard>
      <Section title={t('voice.title')}>
        <VoiceSettings />
      </Section>
      <Section title={t('display')}>
        <Card>
          <Text variant="smallStrong">{t('units.title')}</Text>
          <Choice
            label={t('units.title')}
            options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={settings.units}
            onChange={(units) => change({ units })}
          />
          <Text variant="smallStrong">{t('appearance.title')}</Text>
          <Choice
            label={t('appearance.title')}
            options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={settings.appearance}
            onChange={(appearance) => change({ appearance })}
          />
        </Card>
      </Section>
      <Section title={t('escort.title')}>
        <Card>
          <Toggle
            label={t('escort.byDefault')}
            value={settings.escortByDefault}
            onChange={(escortByDefault) => change({ escortByDefault })}
          />
        </Card>
        <ListCard>
          <EscortVehicleRow />
        </ListCard>
      </Section>
      <Section title={t('storage.title')}>
        <StorageSettings />
      </Section>
      <LastRecording />
      <SignOutButton />
    </Screen>
  );
}
