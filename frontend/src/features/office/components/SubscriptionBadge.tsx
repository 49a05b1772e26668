import type { Company } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';

const TONES = { active: 'success', expired: 'warning', none: 'neutral' } as const;

export function SubscriptionBadge({
  company: { subscriptionStatus: status },
}: {
  company: Company;
}) {
  const { t } = useTranslation('office');
  return <Badge label={t(`subscription.${status}`)} tone={TONES[status]} />;
}
