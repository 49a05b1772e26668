import { useLocalSearchParams } from 'expo-router';
import { SimulationScreen } from '@/features/simulation/screens/SimulationScreen';

export default function SimulationRoute() {
  return <SimulationScreen permitId={useLocalSearchParams<{ id: string }>().id} />;
}
