import { METRES_PER_YARD } from '@otn/domain';
import { useFormat } from '@/i18n';

/** Words a distance in steps of ten until it is close, since a racing last digit draws the eye. */
export function useCountdown() {
  const { distance, units } = useFormat();
  const stepM = 10 * (units === 'metric' ? 1 : METRES_PER_YARD);
  return (metres: number) => distance(metres < 50 ? metres : Math.round(metres / stepM) * stepM);
}
