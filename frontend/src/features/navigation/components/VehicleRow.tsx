import type { RouteOptions } from '@otn/domain';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';

interface VehicleRowProps {
  title: string;
  icon: 'car' | 'cube';
  vehicle: RouteOptions;
  onPress?: () => void;
}

export function VehicleRow({ vehicle, ...row }: VehicleRowProps) {
  const { number, metres, tonnes } = useFormat();
  const { lengthM, widthM, heightM, totalWeightT } = vehicle;
  const size = `${number(lengthM, 2)} × ${number(widthM, 2)} × ${metres(heightM, 2)}`;
  return <ListRow {...row} subtitle={`${size} · ${tonnes(totalWeightT)}`} />;
}
