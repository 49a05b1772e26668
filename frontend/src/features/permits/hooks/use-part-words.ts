import type { PermitPart } from '@otn/domain';
import type { IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { usePartTitle } from '@/i18n/part-title';

export function usePartWords() {
  const format = useFormat();
  return {
    titleOf: usePartTitle(),
    iconOf: ({ driven, loaded }: PermitPart): IconName =>
      driven ? 'checkmark-circle' : loaded ? 'cube' : 'cube-outline',
    factsOf: ({ lengthM, vehicleProfile }: PermitPart) =>
      [format.distance(lengthM), vehicleProfile && format.tonnes(vehicleProfile.totalWeightT)]
        .filter(Boolean)
        .join(' · '),
  };
}
