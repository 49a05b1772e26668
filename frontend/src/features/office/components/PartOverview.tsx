import { formatPermitId, type PermitDetails, type VehicleProfile } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section, Text } from '@/components/ui';
import { PartChoice } from '@/features/permits';
import { useFormat } from '@/i18n';
import { DownloadButton } from './DownloadButton';
import { RoutePreview } from './RoutePreview';

export function useVehicleWords() {
  const format = useFormat();
  return (vehicle: VehicleProfile | null) => {
    if (!vehicle) return null;
    const size = [vehicle.lengthM, vehicle.widthM, vehicle.heightM].map((m) => format.number(m, 2));
    return `${size.join(' × ')} m · ${format.tonnes(vehicle.totalWeightT)}`;
  };
}

/** The map of a released permit. With several parts, one at a time, with its vehicle and papers. */
export function PartOverview({ permit, parts, partId }: PermitDetails) {
  const { t } = useTranslation('common');
  const format = useFormat();
  const vehicleWords = useVehicleWords();
  const [chosenId, choose] = useState(partId);
  const part = parts.find(({ id }) => id === chosenId) ?? parts[0]!;
  const map = <RoutePreview permitId={permit.id} revision={permit.revision} partId={part.id} />;
  if (parts.length === 1) return map;

  const download = (file: 'handout.pdf' | 'route.gpx') => ({
    path: `/permits/${permit.id}/${file}`,
    params: { part: part.id },
    fileName: `${permit.number || formatPermitId(permit.id)} ${part.label}${file.slice(-4)}`,
  });
  return (
    <Section title={t('part.count', { count: parts.length })}>
      <PartChoice parts={parts} partId={part.id} onChange={choose} />
      <Row wrap gap="sm">
        <Text style={{ flexGrow: 1 }}>
          {`${format.distance(part.lengthM)} · ${vehicleWords(part.vehicleProfile)}`}
        </Text>
        <DownloadButton
          icon="print-outline"
          label={`PDF ${part.label}`}
          {...download('handout.pdf')}
        />
        <DownloadButton label={`GPX ${part.label}`} {...download('route.gpx')} />
      </Row>
      {map}
    </Section>
  );
}
