import {
  dimensionsSchema,
  measureDraft,
  routeLengthM,
  type Check,
  type DraftPart,
} from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { LineDoubts } from './LineDoubts';

const HALF = { flexGrow: 1, flexBasis: '40%' } as const;

export function CoverFacts() {
  const { t } = useTranslation('permit');
  const format = useFormat();
  const { cover } = useEditor().draft;
  return (
    <>
      <Fact label={t('cover.number')} value={cover.number} />
      <Row>
        {(['validFrom', 'validTo'] as const).map((field) => (
          <View key={field} style={HALF}>
            <Fact label={t(`cover.${field}`)} value={cover[field] && format.day(cover[field])} />
          </View>
        ))}
      </Row>
      {(['authority', 'haulier', 'loadDescription', 'startAddress', 'endAddress'] as const).map(
        (field) => (
          <Fact key={field} label={t(`cover.${field}`)} value={cover[field]} />
        ),
      )}
    </>
  );
}

export function VehicleFacts({ part: { vehicle } }: { part: DraftPart }) {
  const { t } = useTranslation(['checking', 'vehicle']);
  const format = useFormat();
  const listed = (values: (number | null | undefined)[]) =>
    values.flatMap((value) => (value ? format.number(value, 3) : [])).join(' · ') || t('notStated');
  return (
    <>
      <Row wrap>
        {dimensionsSchema.keyof().options.map((size) => (
          <View key={size} style={HALF}>
            <Fact label={t(`vehicle:${size}`)} value={listed([vehicle[size]])} />
          </View>
        ))}
      </Row>
      <Fact label={t('field.axles')} value={listed(vehicle.axles.map(({ loadT }) => loadT))} />
      <Fact
        label={t('field.spacings')}
        value={listed(vehicle.axles.map((axle) => axle.spacingToNextM))}
      />
    </>
  );
}

export function RouteFacts({ check, part }: { check: Check; part: DraftPart }) {
  const { t } = useTranslation('checking');
  const format = useFormat();
  const points = measureDraft(part.route);
  return (
    <>
      <LineDoubts check={check} part={part} />
      <Fact label={t('field.start')} value={part.routeText?.start} />
      <Fact label={t('field.route')} value={part.routeText?.words} />
      <Fact label={t('field.end')} value={part.routeText?.end} />
      <Fact
        label={t('length')}
        value={points.length > 0 ? format.distance(routeLengthM(points)) : undefined}
      />
    </>
  );
}
