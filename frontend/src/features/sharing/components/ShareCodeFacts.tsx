import { formatPermitId, type ShareCode } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Fact, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { makeStyles } from '@/theme';

/** What the receiver has to type, large enough to read out or to show through a cab's window. */
export function ShareCodeFacts({ permitId, share }: { permitId: string; share: ShareCode }) {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const styles = useStyles();
  const large = (label: string, value: string) => (
    <Stack gap="xs">
      <Text variant="label" centred>
        {label}
      </Text>
      <Text selectable centred style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
  return (
    <>
      <Stack gap="lg" style={styles.panel}>
        {large(t('permitId'), formatPermitId(permitId))}
        {large(t('code'), share.code.replace(/^\d{3}/, '$& '))}
      </Stack>
      <Row wrap style={styles.limits}>
        <Fact label={t('share.expires')} value={format.dateTime(share.expiresAt)} />
        <Fact label={t('share.usesLeft')} value={format.number(share.usesLeft)} />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, type }) => ({
  panel: { paddingVertical: space.lg, borderRadius: radius.card, backgroundColor: colors.sunken },
  value: { ...type.title, letterSpacing: 1, fontVariant: ['tabular-nums'] },
  limits: { justifyContent: 'space-between' },
}));
