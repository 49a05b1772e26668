import type { RouteOptions } from '@otn/domain';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';

interface VehicleRowProps {
  title: string;
  icon: 'car' | 'cube';
  vehicle: RouteOptions;
  onPress?: () => void;
}

export function useVehicleSize() {
  const { number, metres, tonnes } = useFormat();
  return ({ lengthM, widthM, heightM, totalWeightT }: RouteOptions) =>
    `${number(lengthM, 2)} × ${number(widthM, 2)} × ${metres(heightM, 2)} · ${tonnes(totalWeightT)}`;
}

export function VehicleRow({ vehicle, ...row }: VehicleRowProps) {
  const sizeOf = useVehicleSize();
  return <ListRow {...row} subtitle={sizeOf(vehicle)} />;
}
