import type { Permit, PermitDocument } from '@otn/domain';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  EmptyState,
  ErrorState,
  goBack,
  Header,
  IconButton,
  Loading,
  Notice,
  Screen,
  Stack,
} from '@/components/ui';
import { usePermitDetails } from '@/features/permits';
import { useErrorText } from '@/i18n';
import { AppError, failureOf } from '@/lib/failure';
import { makeStyles } from '@/theme';
import { DocumentMark } from '../components/DocumentMark';
import { PdfView } from '../components/PdfView';
import { useDocumentUri, useOpenInOtherApp } from '../hooks/use-documents';
import { PDF } from '../services/pick';

const ImageView = lazy(() => import('../components/ImageView'));

export function DocumentScreen() {
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  const { details, error, retry } = usePermitDetails(id);
  const document = details?.documents.find((other) => other.id === documentId);
  if (details && document) return <Viewer document={document} permit={details.permit} />;

  const failure = details ? new AppError('notFound') : error;
  return (
    <Screen title="" onBack={goBack}>
      {failure ? <ErrorState error={failure} onRetry={retry} /> : <Loading />}
    </Screen>
  );
}

function Viewer({ document, permit }: { document: PermitDocument; permit: Permit }) {
  const { t } = useTranslation(['documents', 'common']);
  const errorText = useErrorText();
  const styles = useStyles();
  const [isFullScreen, setFullScreen] = useState(false);
  // Asked anew on each opening, since the file may have been cleared away in between.
  const { data: uri, error, refetch } = useDocumentUri(document);
  const handOver = useOpenInOtherApp();

  const actions = uri && (
    <>
      <IconButton
        raised
        icon="open-outline"
        label={t('viewer.otherApp')}
        onPress={() => handOver.mutate({ ...document, uri })}
      />
      <IconButton
        raised
        icon="expand-outline"
        label={t('viewer.fullScreen')}
        onPress={() => setFullScreen(true)}
      />
    </>
  );

  return (
    <SafeAreaView style={styles.page}>
      {!isFullScreen && (
        <Stack style={styles.bar}>
          <Header
            title={document.fileName}
            eyebrow={t(`kind.${document.kind}`)}
            onBack={goBack}
            actions={actions}
          />
          <DocumentMark document={document} permit={permit} />
          {handOver.error && <Notice tone="danger" text={errorText(handOver.error)} />}
        </Stack>
      )}
      {document.superseded && (
        <View style={styles.bar}>
          <Notice
            tone="warning"
            text={t(document.kind === 'permit' ? 'supersededText' : 'setAsideText')}
          />
        </View>
      )}
      <View style={[styles.content, !isFullScreen && styles.column]}>
        {uri ? (
          <Suspense fallback={<Loading />}>
            {document.mimeType === PDF ? (
              <PdfView uri={uri} />
            ) : (
              <ImageView uri={uri} label={document.fileName} />
            )}
          </Suspense>
        ) : error ? (
          <EmptyState
            icon="cloud-offline"
            tone="warning"
            title={t('viewer.failed')}
            text={failureOf(error).code === 'offline' ? t('viewer.notStored') : errorText(error)}
          >
            <Button variant="secondary" label={t('common:retry')} onPress={() => refetch()} />
          </EmptyState>
        ) : (
          <Loading />
        )}
        {isFullScreen && (
          <>
            <StatusBar hidden />
            <IconButton
              raised
              icon="contract-outline"
              label={t('viewer.leaveFullScreen')}
              onPress={() => setFullScreen(false)}
              style={styles.leave}
            />
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, space, size, shadow }) => {
  const column = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;
  return {
    page: { flex: 1, backgroundColor: colors.page },
    column,
    bar: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
    content: { flex: 1 },
    leave: { position: 'absolute', top: space.md, right: space.xl, boxShadow: shadow.floating },
  };
});
