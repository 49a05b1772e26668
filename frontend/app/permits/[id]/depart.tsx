import { useLocalSearchParams } from 'expo-router';
import { DepartScreen } from '@/features/trip/screens/DepartScreen';

export default function DepartRoute() {
  const { id, part } = useLocalSearchParams<{ id: string; part?: string }>();
  return <DepartScreen permitId={id} part={part} />;
}
