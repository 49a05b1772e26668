import { useLocalSearchParams } from 'expo-router';
import { SimulationScreen } from '@/features/simulation/screens/SimulationScreen';

export default function SimulationRoute() {
  const { id, part } = useLocalSearchParams<{ id: string; part?: string }>();
  return <SimulationScreen permitId={id} part={part} />;
}
