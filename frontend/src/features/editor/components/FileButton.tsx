import { getDocumentAsync } from 'expo-document-picker';
import type { ComponentProps } from 'react';
import { Button } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { FILE_ENDINGS, type FileKind } from '../hooks/use-file-import';

export async function chooseFile(kind: FileKind) {
  const { assets } = await getDocumentAsync({ type: FILE_ENDINGS[kind], base64: false });
  return assets?.[0]?.file;
}

export function FileButton({
  kind,
  ...button
}: { kind: FileKind } & ComponentProps<typeof Button>) {
  const { files } = useEditor();
  async function choose() {
    const file = await chooseFile(kind);
    if (file) files.mutate({ kind, file });
  }
  const isBusy = files.isPending && files.variables.kind === kind;
  return (
    <Button compact variant="secondary" busy={isBusy} onPress={() => void choose()} {...button} />
  );
}
