import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Dialog, Notice } from '@/components/ui';

interface LocationDialogProps {
  access: 'denied' | 'off';
  onRetry: () => void;
  onClose: () => void;
}

/** Explains why guidance cannot open, and leads to the setting. */
export function LocationDialog({ access, onRetry, onClose }: LocationDialogProps) {
  const { t } = useTranslation(['drive', 'common']);
  // No page may open a browser's settings, so there the link shows the way.
  const [showsWay, setShowsWay] = useState(false);
  const toSettings = () => (Platform.OS === 'web' ? setShowsWay(true) : void openSettings());
  return (
    <Dialog
      title={t(`location.${access}`)}
      text={t('location.why')}
      onClose={onClose}
      actions={
        <>
          <Button role="link" icon="settings" label={t('location.settings')} onPress={toSettings} />
          <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
          <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      {showsWay && <Notice text={t('location.browser')} />}
    </Dialog>
  );
}
