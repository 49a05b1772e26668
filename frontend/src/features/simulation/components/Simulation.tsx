import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DriveLayout } from '@/features/drive/components/DriveLayout';
import { MapButton } from '@/features/drive/components/MapButton';
import { simulationPlayer } from '@/runtime/simulation/simulation-player';
import { currentWording } from '@/runtime/speech/current-wording';
import { voice } from '@/runtime/speech/voice';
import type { Plan } from '@/runtime/trip/scene';
import { SimulationControls } from './SimulationControls';

interface SimulationProps {
  /** At least two points. It is read once: to play another, mount this again. */
  plan: Plan;
  vehicleLengthM?: number;
  corridorPath?: string;
  onClose: () => void;
}

/** Fills its parent, and starts playing at once. */
export function Simulation({ plan, vehicleLengthM, corridorPath, onClose }: SimulationProps) {
  const { t } = useTranslation('drive');
  const [player] = useState(() =>
    simulationPlayer(plan, { vehicleLengthM, voice, wording: currentWording }),
  );
  useEffect(() => {
    player.play();
    return player.close;
  }, [player]);
  return (
    <DriveLayout
      scene={player.scene}
      corridorPath={corridorPath}
      label={t('simulation.title')}
      buttons={<MapButton icon="close" label={t('simulation.close')} onPress={onClose} />}
      controls={<SimulationControls player={player} />}
    />
  );
}
