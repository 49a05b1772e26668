import { dimensionsSchema, type DraftVehicle, type VehicleProfile } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, Stack } from '@/components/ui';
import { useValidationText } from '@/i18n';
import { faultsOf } from '../services/vehicle-check';
import { AxleList } from './AxleList';
import { AxleSum } from './AxleSum';
import { MeasureField } from './MeasureField';
import { SideView } from './SideView';

interface VehicleFormProps {
  value: DraftVehicle;
  onChange: (value: DraftVehicle, field: keyof DraftVehicle) => void;
  /** Its values are shown beside those that differ. */
  approved?: VehicleProfile;
  /** The vehicle as a permit states it, which may be without axles or spacings. */
  asApproved?: boolean;
  /** Also marks what is missing, once somebody has tried to save or release. */
  strict?: boolean;
  readOnly?: boolean;
}

export function VehicleForm(props: VehicleFormProps) {
  const { value, onChange, approved, asApproved, strict, readOnly } = props;
  const { t } = useTranslation('vehicle');
  const validationText = useValidationText();
  const faults = faultsOf(value, asApproved);
  const errorAt = (path: string) => (strict ? validationText(faults[path]) : undefined);

  return (
    <Stack gap="lg">
      <Section title={t('dimensions')}>
        <Card>
          <SideView vehicle={value} />
          <Row wrap style={styles.dimensions}>
            {dimensionsSchema.keyof().options.map((name) => (
              <MeasureField
                key={name}
                name={name}
                label={t(name)}
                schema={dimensionsSchema.shape[name]}
                value={value[name]}
                onChange={(measure) => onChange({ ...value, [name]: measure }, name)}
                approved={approved?.[name]}
                error={errorAt(name)}
                readOnly={readOnly}
                style={styles.dimension}
              />
            ))}
          </Row>
        </Card>
      </Section>
      <Section title={t('axles')}>
        <Card>
          <AxleList
            axles={value.axles}
            onChange={(axles) => onChange({ ...value, axles }, 'axles')}
            approved={approved?.axles}
            errorAt={errorAt}
            readOnly={readOnly}
          />
          <AxleSum vehicle={value} isOff={faults.axles === 'axleSum'} strict={strict} />
        </Card>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The boxes stay level where one label takes two lines.
  dimensions: { alignItems: 'flex-end' },
  dimension: { flexGrow: 1, flexBasis: '40%', minWidth: 120 },
});
