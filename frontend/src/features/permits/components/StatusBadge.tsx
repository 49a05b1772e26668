import { statusAt, type Permit, type PermitStatus } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import type { Tone } from '@/theme';

const LOOKS: Record<PermitStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  ready: { tone: 'accent', icon: 'shield-checkmark' },
  inTrip: { tone: 'success', icon: 'navigate' },
  completed: { tone: 'neutral', icon: 'flag' },
  expired: { tone: 'warning', icon: 'time' },
  withdrawn: { tone: 'danger', icon: 'ban' },
};

export function StatusBadge({ permit }: { permit: Permit }) {
  const { t } = useTranslation('common');
  const status = statusAt(permit, useNow());
  return <Badge label={t(`status.${status}`)} {...LOOKS[status]} />;
}
