import type { GuidanceView } from '@otn/guidance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../hooks/use-countdown';
import { Banner, Pointer } from './Banner';

interface GuidanceBannersProps {
  view: GuidanceView;
  approved: boolean;
  help?: ReactNode;
}

/** What the engine has to report about the vehicle and its receiver. */
export function GuidanceBanners({ view, approved, help }: GuidanceBannersProps) {
  const { t } = useTranslation('drive');
  const countdown = useCountdown();
  const { status, paused, position, leftAt, start, estimated, estimatingStopped } = view;
  const pointTo = (place: { distanceM: number; bearingDeg: number }) => ({
    distance: countdown(place.distanceM),
    turnDeg: place.bearingDeg - (view.headingDeg ?? 0),
  });
  const gpsText = estimatingStopped ? t('gps.stopped') : estimated ? t('gps.estimated') : undefined;

  if (paused)
    return <Banner tone="accent" icon="cafe" title={t('rest.title')} text={t('rest.text')} />;
  if (!position) return <Banner tone="warning" icon="locate" title={t('gps.waiting')} />;
  return (
    <>
      {status === 'deviated' && approved && (
        <Banner
          testID="deviation-banner"
          tone="danger"
          icon="warning"
          title={t('deviation.title')}
          text={t('stopSafely')}
        >
          {leftAt && <Pointer tone="danger" label={t('deviation.leftAt')} {...pointTo(leftAt)} />}
          {help}
        </Banner>
      )}
      {status === 'deviated' && !approved && (
        <Banner tone="warning" icon="git-branch" title={t('status.deviated')} />
      )}
      {view.wrongWay && (
        <Banner tone="danger" icon="remove-circle" title={t('wrongWay')} text={t('stopSafely')}>
          {status !== 'deviated' && help}
        </Banner>
      )}
      {view.gpsWeak && (
        <Banner tone="warning" icon="cellular" title={t('gps.weak')} text={gpsText} />
      )}
      {status === 'toStart' && start && approved && (
        <Banner tone="accent" icon="flag" title={t('toStart.title')} text={t('toStart.text')}>
          <Pointer tone="accent" label={t('toStart.distance')} {...pointTo(start)} />
        </Banner>
      )}
    </>
  );
}
