import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, IconButton, Row, Stack, Text } from '@/components/ui';
import { Tile } from '@/features/drive/components/Tile';
import { useFormat } from '@/i18n';
import { useObservable } from '@/lib/use-observable';
import { RATES, type SimulationPlayer } from '@/runtime/simulation/simulation-player';
import { useTheme } from '@/theme';

export function SimulationControls({ player }: { player: SimulationPlayer }) {
  const { t } = useTranslation('drive');
  const { colors, size } = useTheme();
  const { place } = useFormat();
  const { playing, rate, announcedAtM } = useObservable(player.controls);
  const { chainageM } = useObservable(player.scene).view;
  /** The thumb stays under the finger while the vehicle drives on. */
  const [heldAtM, setHeldAtM] = useState<number | null>(null);
  const places = announcedAtM.map((atM) => place(atM)).join(' · ');
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <IconButton
          raised
          tone="accent"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'simulation.pause' : 'simulation.play')}
          onPress={playing ? player.pause : player.play}
        />
        <Slider
          aria-label={t('simulation.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(player.lengthM)}
          aria-valuenow={Math.round(chainageM)}
          style={{ flex: 1, height: size.touch }}
          maximumValue={player.lengthM}
          value={heldAtM ?? chainageM}
          tapToSeek
          onSlidingStart={setHeldAtM}
          onSlidingComplete={(atM) => {
            player.seek(atM);
            setHeldAtM(null);
          }}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
        />
        <Text variant="smallStrong" testID="chainage" style={{ minWidth: 68, textAlign: 'right' }}>
          {place(chainageM)}
        </Text>
      </Row>
      <Row style={{ gap: 2 }}>
        <Choice
          dense
          label={t('simulation.rate')}
          options={RATES.map((value) => ({ value, label: `${value}×` }))}
          value={rate}
          onChange={player.setRate}
        />
        <Tile
          icon="git-branch"
          label={t('simulation.deviation')}
          onPress={() => player.show('deviation')}
        />
        <Tile
          icon="cellular"
          label={t('simulation.tunnel')}
          onPress={() => player.show('tunnel')}
        />
      </Row>
      <Text variant="caption" tone="neutral" numberOfLines={1} testID="announced-at">
        {places ? t('simulation.announcedAt', { places }) : t('simulation.noRecord')}
      </Text>
    </Stack>
  );
}
