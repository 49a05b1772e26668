import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { failureOf } from '@/lib/failure';
import { useDroppedFile } from '@/lib/use-dropped-file';
import { useTheme } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { kindOfFile } from '../hooks/use-file-import';
import { LinesDialog } from './LinesDialog';
import { TableDialog } from './TableDialog';

function Banner(notice: ComponentProps<typeof Notice>) {
  const { space } = useTheme();
  return (
    <View style={{ padding: space.lg, paddingBottom: 0 }}>
      <Notice {...notice} />
    </View>
  );
}

/** Takes a file dropped anywhere, and shows what became of any file. */
export function FileImport() {
  const { t } = useTranslation(['editor', 'common']);
  const errorText = useErrorText();
  const { files } = useEditor();
  const isOver = useDroppedFile((file) => files.mutate({ kind: kindOfFile(file), file }));
  const { data, error, variables, reset } = files;
  const close = <Button compact variant="secondary" label={t('common:close')} onPress={reset} />;

  if (isOver) return <Banner icon="download" text={t('files.drop')} />;
  if (files.isPending)
    return <Banner text={t('files.reading', { name: files.variables.file.name })} />;
  if (data?.lines) return <LinesDialog lines={data.lines} onClose={reset} />;
  if (data?.table) return <TableDialog table={data.table} onClose={reset} />;
  if (data?.replacedPdf)
    return (
      <Banner tone="warning" text={t('pdf.replaced')}>
        {close}
      </Banner>
    );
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
