import { useTranslation } from 'react-i18next';
import { Button, Dialog, type IconName } from '@/components/ui';
import { useDownload } from '../hooks/use-download';
import { ErrorNotice } from './Loaded';

interface DownloadButtonProps {
  label: string;
  icon?: IconName;
  path: string;
  params?: object;
  fileName: string;
}

export function DownloadButton(props: DownloadButtonProps) {
  const { label, icon = 'download-outline', path, params, fileName } = props;
  const { i18n } = useTranslation();
  const { mutate, isPending, error, reset } = useDownload(
    path,
    { ...params, language: i18n.language },
    fileName,
  );
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={label}
        icon={icon}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && (
        <Dialog title={label} onClose={reset}>
          <ErrorNotice error={error} />
        </Dialog>
      )}
    </>
  );
}
