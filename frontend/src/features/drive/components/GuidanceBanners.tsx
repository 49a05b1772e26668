import type { GuidanceView } from '@otn/guidance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { alarmOf, ALARMS } from '../alarm';
import { Banner, Pointer } from './Banner';

interface Props {
  view: GuidanceView;
  approved: boolean;
}

/** The vehicle is where it must not be. These stand above everything else. */
export function GuidanceAlarms({ view, approved, help }: Props & { help?: ReactNode }) {
  const { t } = useTranslation(['drive', 'warnings']);
  const { leftAt, headingDeg } = view;
  const alarm = alarmOf(view);
  // Leaving a routed way only makes a new one.
  if (!alarm || (!approved && alarm !== 'wrongWay')) return null;
  return (
    <Banner
      testID={alarm === 'deviated' ? 'deviation-banner' : undefined}
      tone="danger"
      icon={ALARMS[alarm].icon}
      title={t(ALARMS[alarm].title)}
      text={t('stopSafely')}
    >
      {leftAt && (
        <Pointer tone="danger" label={t('deviation.leftAt')} to={leftAt} headingDeg={headingDeg} />
      )}
      {help}
    </Banner>
  );
}

/** What else the engine has to report about the vehicle and its receiver. */
export function GuidanceNotes({ view, approved }: Props) {
  const { t } = useTranslation('drive');
  const { status, paused, position, start, headingDeg, estimated, estimatingStopped } = view;
  const gpsText = estimatingStopped ? t('gps.stopped') : estimated ? t('gps.estimated') : undefined;

  if (paused) {
    return <Banner tone="accent" icon="cafe" title={t('rest.title')} text={t('rest.text')} />;
  }
  if (!position) return <Banner tone="warning" icon="locate" title={t('gps.waiting')} />;
  return (
    <>
      {status === 'deviated' && !approved && (
        <Banner tone="warning" icon="git-branch" title={t('status.deviated')} />
      )}
      {view.gpsWeak && (
        <Banner tone="warning" icon="cellular" title={t('gps.weak')} text={gpsText} />
      )}
      {status === 'toStart' && start && approved && (
        <Banner tone="accent" icon="flag" title={t('toStart.title')} text={t('toStart.text')}>
          <Pointer tone="accent" label={t('toStart.distance')} to={start} headingDeg={headingDeg} />
        </Banner>
      )}
    </>
  );
}
