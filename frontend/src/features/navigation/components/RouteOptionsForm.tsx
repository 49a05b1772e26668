import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Toggle } from '@/components/ui';
import { MeasureField } from '@/features/vehicle/components/MeasureField';
import type { Avoidances } from '@/runtime/navigation/routed-vehicle';
import { measuresSchema, type OptionsDraft } from '../services/route-options';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function AvoidToggles<Value extends Avoidances>({ value, onChange }: Props<Value>) {
  const { t } = useTranslation('navigation');
  return (
    <>
      <Toggle
        label={t('avoidMotorways')}
        value={value.avoidMotorways}
        onChange={(avoidMotorways) => onChange({ ...value, avoidMotorways })}
      />
      <Toggle
        label={t('avoidTolls')}
        hint={t('tollHint')}
        value={value.avoidTolls}
        onChange={(avoidTolls) => onChange({ ...value, avoidTolls })}
      />
    </>
  );
}

export function RouteOptionsForm({ value, onChange }: Props<OptionsDraft>) {
  const { t } = useTranslation(['navigation', 'vehicle']);
  return (
    <Stack>
      <Row wrap style={styles.measures}>
        {measuresSchema.keyof().options.map((name) => (
          <MeasureField
            key={name}
            name={name}
            label={name === 'axleLoadT' ? t(name) : t(`vehicle:${name}`)}
            schema={measuresSchema.shape[name]}
            value={value[name]}
            onChange={(measure) => onChange({ ...value, [name]: measure })}
            style={styles.measure}
          />
        ))}
      </Row>
      <AvoidToggles value={value} onChange={onChange} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  measures: { alignItems: 'flex-end' },
  measure: { flexGrow: 1, flexBasis: 120 },
});
