import type { Check } from '@otn/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { ReadingStatus } from '@/features/documents/components/ReadingStatus';
import { useErrorText } from '@/i18n';
import { failureOf } from '@/lib/failure';
import { useDroppedFile } from '@/lib/use-dropped-file';
import { useTheme } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { kindOfFile } from '../hooks/use-file-import';
import { LinesDialog } from './LinesDialog';
import { TableDialog } from './TableDialog';

function Inset({ children }: { children: ReactNode }) {
  const { space } = useTheme();
  return <View style={{ padding: space.lg, paddingBottom: 0 }}>{children}</View>;
}

const Banner = (notice: ComponentProps<typeof Notice>) => (
  <Inset>
    <Notice {...notice} />
  </Inset>
);

/** Takes a file dropped anywhere, and shows what became of any file. */
export function FileImport() {
  const { t } = useTranslation(['editor', 'checking', 'common']);
  const errorText = useErrorText();
  const { files, checking } = useEditor();
  const isOver = useDroppedFile((file) => files.mutate({ kind: kindOfFile(file), file }));
  const { data, error, variables, reset } = files;
  const close = <Button compact variant="secondary" label={t('common:close')} onPress={reset} />;

  if (isOver) return <Banner icon="download" text={t('files.drop')} />;
  if (files.isPending && files.variables.kind === 'pdf')
    return (
      <Inset>
        <ReadingStatus name={files.variables.file.name} progress={files.progress} />
      </Inset>
    );
  if (files.isPending)
    return <Banner text={t('files.reading', { name: files.variables.file.name })} />;
  if (data?.lines) return <LinesDialog lines={data.lines} onClose={reset} />;
  if (data?.table) return <TableDialog table={data.table} onClose={reset} />;
  const countOf = (wanted: Check['change']) =>
    checking.checks.filter(({ change, done }) => !done && change === wanted).length;
  const counts = {
    added: countOf('added'),
    changed: countOf('changed'),
    removed: countOf('removed'),
  };
  if (data?.isNewVersion && Object.values(counts).some(Boolean))
    return <Banner icon="git-compare" text={t('checking:newVersion', counts)} />;
  if (!error || !variables) return null;
  const { code } = failureOf(error);
  const isUnfitTable =
    variables.kind === 'table' && (code === 'tooLarge' || code === 'unknownFormat');
  return (
    <Banner
      tone="danger"
      title={variables.file.name}
      text={isUnfitTable ? t('files.unfitTable') : errorText(error)}
    >
      {close}
    </Banner>
  );
}
