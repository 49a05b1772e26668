import { axleSchema, LIMITS, type Axle, type DraftVehicle } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Row, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import { withAxleAdded, withAxleChanged, withAxleRemoved } from '../services/axles';
import { MeasureField } from './MeasureField';

interface AxleListProps {
  axles: DraftVehicle['axles'];
  onChange: (axles: DraftVehicle['axles']) => void;
  approved?: Axle[];
  errorAt: (path: string) => string | undefined;
  readOnly?: boolean;
}

export function AxleList({ axles, onChange, approved, errorAt, readOnly }: AxleListProps) {
  const { t } = useTranslation('vehicle');
  const styles = useStyles();

  return (
    <Stack gap="sm">
      {axles.length > 0 && (
        <Row gap="sm" aria-hidden style={[styles.head, !readOnly && styles.headOverButtons]}>
          <Text variant="caption" style={styles.cell}>
            {t('load')}
          </Text>
          <Text variant="caption" style={styles.cell}>
            {t('spacing')}
          </Text>
        </Row>
      )}
      {axles.map((axle, index) => {
        const number = index + 1;
        const cell = (name: 'loadT' | 'spacingToNextM') => ({
          name,
          hideLabel: true,
          readOnly,
          schema: axleSchema.shape[name],
          value: axle[name] ?? undefined,
          approved: approved?.[index]?.[name],
          error: errorAt(`axles.${index}.${name}`),
          style: styles.cell,
        });
        return (
          <Row key={index} gap="sm" style={styles.row}>
            <Text variant="smallStrong" tone="neutral" centred style={styles.number}>
              {number}
            </Text>
            <MeasureField
              {...cell('loadT')}
              label={t('axleLoad', { number })}
              onChange={(loadT) => onChange(withAxleChanged(axles, index, { loadT }))}
            />
            {number < axles.length ? (
              <MeasureField
                {...cell('spacingToNextM')}
                label={t('axleSpacing', { number })}
                onChange={(spacingM) =>
                  onChange(withAxleChanged(axles, index, { spacingToNextM: spacingM ?? null }))
                }
              />
            ) : (
              <View style={styles.cell} />
            )}
            {!readOnly && (
              <IconButton
                icon="remove-circle-outline"
                tone="neutral"
                label={t('removeAxle', { number })}
                onPress={() => onChange(withAxleRemoved(axles, index))}
              />
            )}
          </Row>
        );
      })}
      {approved && approved.length !== axles.length && (
        <Text variant="small" tone="neutral">
          {t('approvedAxles', { number: approved.length })}
        </Text>
      )}
      {!readOnly && (
        <Button
          compact
          variant="soft"
          icon="add"
          label={t('addAxle')}
          disabled={axles.length >= LIMITS.axles}
          onPress={() => onChange(withAxleAdded(axles))}
        />
      )}
    </Stack>
  );
}

const NUMBER_WIDTH = 28;

const useStyles = makeStyles(({ space, size }) => ({
  head: { alignItems: 'flex-end', paddingLeft: NUMBER_WIDTH + space.sm },
  headOverButtons: { paddingRight: size.touch + space.sm },
  row: { alignItems: 'flex-start' },
  number: { minWidth: NUMBER_WIDTH, flexShrink: 0, lineHeight: size.control },
  cell: { flex: 1, minWidth: 0 },
}));
