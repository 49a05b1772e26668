import { useTranslation } from 'react-i18next';
import type { PermitProgress } from '@/api/reading';
import { Notice, ProgressBar } from '@/components/ui';

/** How far a permit's PDF has been sent and read. */
export function ReadingStatus({ name, progress }: { name: string; progress?: PermitProgress }) {
  const { t } = useTranslation('documents');
  const { step, done, of } = progress ?? { step: 'sending', done: 0, of: 0 };
  const text = t(`reading.${step}`, { number: Math.min(done + 1, of), of });
  return (
    <Notice icon={step === 'sending' ? 'cloud-upload' : 'scan'} title={name} text={text}>
      <ProgressBar share={done / of} label={text} />
    </Notice>
  );
}
