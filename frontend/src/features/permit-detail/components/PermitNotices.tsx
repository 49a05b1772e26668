import type { Permit } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

/** Says what kind of permit this is, where it is not simply the company's own, released one. */
export function PermitNotices({ permit: { status, shared } }: { permit: Permit }) {
  const { t } = useTranslation('permit');
  const words = (state: 'draft' | 'withdrawn' | 'shared') => ({
    title: t(`state.${state}.title`),
    text: t(`state.${state}.text`),
  });
  return (
    <>
      {status === 'draft' && <Notice icon="create" {...words('draft')} />}
      {status === 'withdrawn' && <Notice tone="danger" {...words('withdrawn')} />}
      {shared && <Notice tone="neutral" icon="people" {...words('shared')} />}
    </>
  );
}
