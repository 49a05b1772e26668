import { formatPermitId } from '@otn/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ConfirmDialog, Notice, Row } from '@/components/ui';
import { discardDraft, retryDraft } from '@/data/outbox/draft-sender.service';
import type { UnsentDraft } from '@/data/outbox/unsent-drafts';
import { selectPermit } from '@/data/permits/selectors';
import { useErrorText } from '@/i18n';
import { AppError } from '@/lib/failure';
import { logged } from '@/lib/log';
import { useAppSelector } from '@/store';
import { useRefreshAfterSending, useUnsentDrafts } from '../hooks/use-unsent-drafts';

function stateOf({ refusal, isInEditor }: UnsentDraft) {
  if (isInEditor) return 'inOtherTab';
  if (!refusal) return 'waiting';
  return refusal === 'conflict' ? 'clash' : 'refused';
}

function Discard({ unsent }: { unsent: UnsentDraft }) {
  const { t } = useTranslation(['editor', 'offline']);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('offline:outbox.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('unsent.discardTitle')}
          text={t('unsent.discardText')}
          confirmLabel={t('offline:outbox.discard')}
          onConfirm={() => void discardDraft(unsent).catch(logged('discard unsent edits'))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface OwnEditsProps {
  unsent: UnsentDraft;
  isNamed?: boolean;
  onOpen?: () => void;
}

function OwnEdits({ unsent, isNamed, onOpen }: OwnEditsProps) {
  const { t } = useTranslation(['editor', 'offline']);
  const errorText = useErrorText();
  const { permitId, refusal } = unsent;
  const permit = useAppSelector((state) => selectPermit(state, permitId));
  const name = permit?.title || permit?.number || formatPermitId(permitId);
  const state = stateOf(unsent);
  const open = onOpen ?? (() => router.push(`/office/permits/${permitId}/edit`));
  return (
    <Notice
      tone={refusal ? 'danger' : 'warning'}
      icon={refusal ? undefined : 'cloud-upload-outline'}
      title={isNamed ? `${t('unsent.title')} · ${name}` : t('unsent.title')}
      text={t(`unsent.${state}`, { reason: refusal && errorText(new AppError(refusal)) })}
    >
      {refusal && (
        <Row wrap gap="sm">
          {permit && (
            <Button
              compact
              variant="secondary"
              label={t(state === 'clash' ? 'unsent.decide' : 'unsent.open')}
              onPress={open}
            />
          )}
          {state === 'refused' && (
            <>
              <Button
                compact
                variant="secondary"
                label={t('offline:outbox.sendAgain')}
                onPress={() => void retryDraft(unsent)}
              />
              <Discard unsent={unsent} />
            </>
          )}
        </Row>
      )}
    </Notice>
  );
}

/** The user's edits that wait in this browser, for one permit or for all. */
export function UnsentEdits({ permitId, onOpen }: { permitId?: string; onOpen?: () => void }) {
  const { own } = useUnsentDrafts(permitId);
  useRefreshAfterSending(own.length > 0);
  return own.map((unsent) => (
    <OwnEdits key={unsent.key[2]} unsent={unsent} isNamed={!permitId} onOpen={onOpen} />
  ));
}

/** They hold up a release too. Neither the edits nor their author are shown. */
export function OtherAccountsEdits({ permitId }: { permitId: string }) {
  const { t } = useTranslation('editor');
  const { all, own } = useUnsentDrafts(permitId);
  return all
    .filter((each) => !own.includes(each))
    .map((unsent) => (
      <Notice
        key={unsent.key[2]}
        tone="warning"
        title={t('unsent.title')}
        text={t('unsent.otherAccount')}
      >
        <Row>
          <Discard unsent={unsent} />
        </Row>
      </Notice>
    ));
}

export function UnsentBadge({ permitId }: { permitId: string }) {
  const { t } = useTranslation('editor');
  const { own } = useUnsentDrafts(permitId);
  if (own.length === 0) return null;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('unsent.badge')} />;
}
