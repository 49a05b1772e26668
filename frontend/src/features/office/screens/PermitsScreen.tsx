import { LIMITS, permitSchema } from '@otn/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermitProgress } from '@/api/reading';
import { Button, EmptyState } from '@/components/ui';
import { ReadingStatus } from '@/features/documents/components/ReadingStatus';
import { UnsentEdits } from '@/features/editor/components/UnsentEdits';
import { AppError } from '@/lib/failure';
import { useDroppedFile } from '@/lib/use-dropped-file';
import { makeStyles } from '@/theme';
import { createPermit, createPermitFrom } from '../api/office.api';
import { ErrorNotice, Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { PermitFilters, usePermitFilters } from '../components/PermitFilters';
import { PermitTable } from '../components/PermitTable';
import { ShowMore } from '../components/ShowMore';
import { LIVE, useChange, usePagedList } from '../hooks/use-office-data';

export function PermitsScreen() {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const { query, isFiltered } = usePermitFilters();
  const list = usePagedList('/permits', permitSchema, query, LIVE);
  const [progress, setProgress] = useState<PermitProgress>();
  const creating = useChange(
    async (pdf: File | null) => {
      if (pdf && pdf.size > LIMITS.documentBytes) throw new AppError('tooLarge');
      setProgress(undefined);
      return pdf ? createPermitFrom(pdf, setProgress) : createPermit();
    },
    ({ id }) => router.push(`/office/permits/${id}/edit`),
  );
  const { isPending, variables: pdf } = creating;
  const isFileOver = useDroppedFile((file) => !isPending && creating.mutate(file));

  async function pickPdf() {
    const file = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0]
      ?.file;
    if (file) creating.mutate(file);
  }

  const actions = (
    <>
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('permits.blank')}
        disabled={isPending}
        onPress={() => creating.mutate(null)}
      />
      <Button
        compact
        icon="cloud-upload-outline"
        label={t('permits.fromPdf')}
        disabled={isPending}
        onPress={pickPdf}
      />
    </>
  );
  const empty = isFiltered ? (
    <EmptyState icon="search" title={t('permits.noMatch')}>
      <Button
        variant="secondary"
        label={t('permits.clear')}
        onPress={() => router.setParams({ q: undefined, status: undefined })}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="documents" title={t('permits.none')} text={t('permits.noneText')} />
  );
  return (
    <>
      <Page title={t('permits.title')} actions={actions}>
        <ErrorNotice error={creating.error} />
        {isPending && pdf && <ReadingStatus name={pdf.name} progress={progress} />}
        <UnsentEdits />
        <PermitFilters />
        <Loaded query={list}>
          {(permits) => (permits.length > 0 ? <PermitTable permits={permits} /> : empty)}
        </Loaded>
        <ShowMore list={list} />
      </Page>
      {isFileOver && (
        <View style={styles.dropZone}>
          <EmptyState icon="cloud-upload" title={t('permits.drop')} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dropZone: {
    ...StyleSheet.absoluteFillObject,
    margin: space.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
