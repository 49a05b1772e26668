import { parseShareLink } from '@otn/domain';
import { Camera, CameraView } from 'expo-camera';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, goBack, Loading, Notice, Screen, Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import { prepareQrDecoder } from '../services/qr-decoder';

const openForm = (params?: Record<string, string>) =>
  router.replace({ pathname: '/add-shared', params });

async function prepareCamera() {
  const [{ granted }] = await Promise.all([
    Camera.requestCameraPermissionsAsync(),
    prepareQrDecoder(),
  ]);
  return granted;
}

export function ScanScreen() {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const [hasCamera, setHasCamera] = useState<boolean>();
  const [isForeign, setForeign] = useState(false);
  // The camera reports the same code several times a second.
  const hasRead = useRef(false);

  useEffect(() => {
    prepareCamera().then(setHasCamera, () => setHasCamera(false));
  }, []);
  useEffect(() => {
    if (hasCamera === false) openForm({ scan: 'noCamera' });
  }, [hasCamera]);

  function read({ data }: { data: string }) {
    const link = parseShareLink(data);
    setForeign(!link);
    if (!link || hasRead.current) return;
    hasRead.current = true;
    openForm({ ...link, scan: 'read' });
  }

  return (
    <Screen narrow title={t('scan.title')} onBack={goBack}>
      <Text tone="neutral">{t('scan.text')}</Text>
      <View style={styles.finder}>
        {hasCamera ? (
          <CameraView
            style={styles.camera}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={read}
            onMountError={() => setHasCamera(false)}
          />
        ) : (
          <Loading />
        )}
      </View>
      {isForeign && <Notice tone="warning" text={t('scan.foreign')} />}
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('scan.manual')}
        onPress={() => openForm()}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  finder: {
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  camera: { flex: 1 },
}));
