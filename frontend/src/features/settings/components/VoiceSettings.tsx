import { useTranslation } from 'react-i18next';
import { Button, Card, Choice, Text, Toggle } from '@/components/ui';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { useSettings } from '@/store/use-settings';

/** None is 0: silence is the switch, which says what it means. */
const VOLUMES = [0.25, 0.5, 0.75, 1];

export function VoiceSettings() {
  const { t, i18n } = useTranslation(['settings', 'speech']);
  const [{ voiceOn, volume }, change] = useSettings();
  const { play } = useReadAloud();
  const phrases = [{ text: t('speech:soundCheck'), language: i18n.language }];
  return (
    <Card>
      <Toggle
        label={t('voice.on')}
        hint={t('voice.hint')}
        value={voiceOn}
        onChange={(value) => change({ voiceOn: value })}
      />
      <Text variant="smallStrong">{t('voice.volume')}</Text>
      <Choice
        dense
        label={t('voice.volume')}
        options={VOLUMES.map((value) => ({ value, label: `${value * 100}\u00a0%` }))}
        value={volume}
        onChange={(value) => change({ volume: value })}
      />
      <Button
        compact
        variant="soft"
        icon="volume-high"
        label={t('voice.try')}
        onPress={() => play([{ id: 'sample', phrases }])}
      />
    </Card>
  );
}
