import { AXLE_SUM_TOLERANCE_T, axleLoadSum, type DraftVehicle } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n';

interface AxleSumProps {
  vehicle: DraftVehicle;
  /** The loads do not add up to the total weight. */
  isOff: boolean;
  strict?: boolean;
}

export function AxleSum({ vehicle: { axles, totalWeightT = 0 }, isOff, strict }: AxleSumProps) {
  const { t } = useTranslation('vehicle');
  const format = useFormat();
  if (axles.length === 0) return strict ? <Notice tone="danger" text={t('noAxles')} /> : null;

  const sum = format.number(axleLoadSum(axles.map(({ loadT = 0 }) => ({ loadT }))), 3);
  if (!isOff) return <Notice tone="neutral" icon="scale-outline" text={t('sum', { sum })} />;
  return (
    <Notice
      tone={strict ? 'danger' : 'warning'}
      text={t('sumMismatch', {
        sum,
        total: format.number(totalWeightT, 3),
        tolerance: format.number(AXLE_SUM_TOLERANCE_T, 1),
      })}
    />
  );
}
