import { useLocalSearchParams } from 'expo-router';
import { DepartScreen } from '@/features/trip/screens/DepartScreen';

export default function DepartRoute() {
  return <DepartScreen permitId={useLocalSearchParams<{ id: string }>().id} />;
}
