import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, IconButton, Screen } from '@/components/ui';
import { ShareDialog } from '@/features/sharing/components/ShareDialog';
import { useLayout } from '@/theme';
import { useShownPermit } from '../hooks/use-shown-permit';

interface PermitTabProps {
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page of one tab, under the permit's name. */
export function PermitTab(props: PermitTabProps) {
  const { t } = useTranslation(['permit', 'common']);
  const { permit } = useShownPermit();
  const { isWide } = useLayout();
  const [isSharing, setSharing] = useState(false);
  const canShare = !permit.shared && permit.status !== 'draft' && permit.status !== 'withdrawn';
  const share = { icon: 'share-social-outline', label: t('share') } as const;
  const startSharing = () => setSharing(true);

  return (
    <>
      <Screen
        title={permit.title || permit.number || t('common:untitled')}
        eyebrow={permit.title && permit.number}
        onBack={goBack}
        edges={isWide ? ['top', 'right', 'bottom'] : ['top', 'left', 'right']}
        actions={
          canShare &&
          (isWide ? (
            <Button compact variant="secondary" {...share} onPress={startSharing} />
          ) : (
            <IconButton raised {...share} onPress={startSharing} />
          ))
        }
        {...props}
      />
      {isSharing && <ShareDialog permitId={permit.id} onClose={() => setSharing(false)} />}
    </>
  );
}
