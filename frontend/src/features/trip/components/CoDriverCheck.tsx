import { certificateOf, type Condition, type PermitDetails } from '@otn/domain';
import { coDriverTerms } from '@otn/domain/co-driver';
import { useTranslation } from 'react-i18next';
import { selectOfflineCopy } from '@/data/offline';
import { useAppSelector } from '@/store';
import { Check } from './Check';

interface Props {
  details: PermitDetails;
  conditions: Condition[];
}

/** What a permit that asks for a co-driver needs if the app is to be it. It never prevents a trip. */
export function CoDriverCheck({ details: { permit, documents }, conditions }: Props) {
  const { t } = useTranslation('documents');
  const { revision } = permit;
  const copy = useAppSelector((state) => selectOfflineCopy(state, permit.id, revision));
  const { isRequired, allowsDigital } = coDriverTerms(conditions);
  if (!isRequired) return null;

  const certificate = certificateOf(documents);
  const isOnBoard = !!certificate && !!copy?.documentIds.includes(certificate.id);
  const isComplete = allowsDigital && isOnBoard;
  const lines = [
    t(allowsDigital ? 'coDriver.digital' : 'coDriver.noDigital'),
    t(isOnBoard ? 'coDriver.onBoard' : 'coDriver.notOnBoard', { revision }),
    t(isComplete ? 'coDriver.noClaim' : 'coDriver.ask'),
  ];
  return (
    <Check
      icon="people"
      title={t('coDriver.title')}
      text={lines.join('\n')}
      result={isComplete ? 'ready' : 'warning'}
    />
  );
}
