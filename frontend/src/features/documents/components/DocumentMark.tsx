import { DOCUMENT_MARKS, type Permit, type PermitDocument } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Toggle } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useAppSelector } from '@/store';
import { useMarkDocument } from '../hooks/use-documents';

/** The switch that shares an own file or sets a protected paper aside, for those who may. */
export function DocumentMark({ document, permit }: { document: PermitDocument; permit: Permit }) {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const isDispatcher = useAppSelector(({ account }) => account.user?.role === 'dispatcher');
  const change = useMarkDocument(document);
  const { kind, personal, remoteRef, revision = permit.revision } = document;
  const mark = DOCUMENT_MARKS[kind];
  const may = {
    shared: !permit.shared,
    superseded: (personal || (isDispatcher && !permit.shared)) && revision === permit.revision,
  };
  if (!mark || !may[mark] || remoteRef === '') return null;

  return (
    <>
      <Toggle
        label={t(`mark.${mark}`)}
        value={(change.isPending ? Object.values(change.variables)[0] : document[mark]) ?? false}
        onChange={(isSet) =>
          change.mutate(mark === 'shared' ? { shared: isSet } : { superseded: isSet })
        }
      />
      {change.error && <Notice tone="danger" text={errorText(change.error)} />}
    </>
  );
}
