import {
  formatPermitId,
  SHARE_CODE,
  sharingSchema,
  type Permit,
  type ShareCode,
  type Sharing,
} from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import * as z from 'zod';
import {
  Button,
  Choice,
  Dialog,
  ListCard,
  ListRow,
  Row,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { createShareCode } from '@/features/sharing/api/sharing.api';
import { ShareCodeFacts } from '@/features/sharing/components/ShareCodeFacts';
import { useFormat } from '@/i18n';
import { makeStyles } from '@/theme';
import { revokeCode, revokeHolder } from '../api/office.api';
import { LIVE, useChange, useResource } from '../hooks/use-office-data';
import { ChangeDialog } from './ChangeDialog';
import { DownloadButton } from './DownloadButton';
import { ErrorNotice, Loaded } from './Loaded';

const svgSchema = z.string().includes('<svg');

function Code({ permit, share }: { permit: Permit; share: ShareCode }) {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const qr = useResource(`/permits/${permit.id}/share/${share.code}/qr.svg`, svgSchema);
  const revoking = useChange(() => revokeCode(permit.id, share.code));
  return (
    <Row wrap gap="xl">
      <View style={styles.qr}>
        {qr.data && (
          <Image
            aria-label={t('share.qr')}
            source={{ uri: `data:image/svg+xml;base64,${btoa(qr.data)}` }}
            style={styles.picture}
          />
        )}
      </View>
      <Stack style={styles.facts}>
        <ShareCodeFacts permitId={permit.id} share={share} />
        <Row wrap gap="sm">
          <DownloadButton
            icon="print-outline"
            label={t('share.handout')}
            path={`/permits/${permit.id}/handout.pdf`}
            params={{ code: share.code }}
            fileName={`${permit.number || formatPermitId(permit.id)}.pdf`}
          />
          <Button
            compact
            variant="dangerOutline"
            label={t('share.revokeCode')}
            busy={revoking.isPending}
            onPress={() => revoking.mutate()}
          />
        </Row>
        <ErrorNotice error={revoking.error} />
      </Stack>
    </Row>
  );
}

function Holders({ permitId, holders }: { permitId: string; holders: Sharing['holders'] }) {
  const { t } = useTranslation('office');
  const format = useFormat();
  const [leaving, setLeaving] = useState<Sharing['holders'][number]>();
  return (
    <Section title={t('share.holders')}>
      {holders.length === 0 ? (
        <Text variant="small" tone="neutral">
          {t('share.noHolders')}
        </Text>
      ) : (
        <ListCard>
          {holders.map((holder) => (
            <ListRow
              key={holder.userId}
              icon="person"
              title={holder.name || holder.email}
              subtitle={[holder.companyName, holder.email, format.dateTime(holder.since)].join(
                ' · ',
              )}
              trailing={
                <Button
                  compact
                  variant="plain"
                  label={t('share.revoke')}
                  onPress={() => setLeaving(holder)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {leaving && (
        <ChangeDialog
          title={t('share.revokeTitle', { name: leaving.name || leaving.email })}
          text={t('share.revokeText')}
          confirmLabel={t('share.revoke')}
          change={() => revokeHolder(permitId, leaving.userId)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}

export function ShareDialog({ permit, onClose }: { permit: Permit; onClose: () => void }) {
  const { t } = useTranslation(['office', 'common']);
  const sharing = useResource(`/permits/${permit.id}/sharing`, sharingSchema, LIVE);
  const [chosen, setChosen] = useState<string>();
  const creating = useChange(createShareCode, ({ code }) => setChosen(code));
  const codes = sharing.data?.codes ?? [];
  const share = codes.find(({ code }) => code === chosen) ?? codes[0];
  const actions = (
    <Row style={{ justifyContent: 'flex-end' }}>
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
      <Button
        variant={share ? 'soft' : 'primary'}
        icon="add"
        label={t('share.create')}
        busy={creating.isPending}
        onPress={() => creating.mutate(permit.id)}
      />
    </Row>
  );
  return (
    <Dialog
      wide
      title={t('share.title')}
      text={t('share.text', { hours: SHARE_CODE.validHours, uses: SHARE_CODE.uses })}
      actions={actions}
      onClose={onClose}
    >
      <ErrorNotice error={creating.error} />
      {share && codes.length > 1 && (
        <Choice
          label={t('share.codes')}
          options={codes.map(({ code }) => ({ value: code, label: code }))}
          value={share.code}
          onChange={setChosen}
        />
      )}
      {share && <Code key={share.code} permit={permit} share={share} />}
      <Loaded query={sharing}>
        {({ holders }) => <Holders permitId={permit.id} holders={holders} />}
      </Loaded>
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  qr: {
    width: 280,
    height: 280,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  picture: { flex: 1 },
  facts: { flex: 1, minWidth: 280 },
}));
