import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, type IconName } from '@/components/ui';

const MARKS = {
  ready: { tone: 'success', name: 'checkmark-circle' },
  open: { tone: 'neutral', name: 'ellipse-outline' },
  warning: { tone: 'warning', name: 'warning' },
  blocked: { tone: 'danger', name: 'close-circle' },
} as const;

interface CheckProps {
  icon: IconName;
  title: string;
  text: string;
  result: keyof typeof MARKS;
  children?: ReactNode;
}

/** One line of the list before departure. */
export function Check({ icon, title, text, result, children }: CheckProps) {
  const { t } = useTranslation('drive');
  const mark = <Icon {...MARKS[result]} size={24} label={t(`depart.result.${result}`)} />;
  return (
    <ListRow icon={icon} title={title} subtitle={text} mark={mark}>
      {children}
    </ListRow>
  );
}
