import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { dial } from '@/lib/dial';
import { useObservable } from '@/lib/use-observable';
import type { LiveGuidance } from '@/runtime/trip/live-guidance';
import { useDispatcher } from '../hooks/use-dispatcher';
import { HoldButton } from './HoldButton';
import { Tile } from './Tile';

export function TripControls({ guidance, permitId }: { guidance: LiveGuidance; permitId: string }) {
  const { t } = useTranslation(['drive', 'warnings']);
  const dispatcher = useDispatcher(permitId);
  const { paused, canResume, status } = useObservable(guidance.scene).view;
  return (
    <Row gap="xs" style={{ alignItems: 'stretch' }}>
      <Tile
        icon="document-text"
        label={t('documents')}
        onPress={() => router.push(`/permits/${permitId}/documents`)}
      />
      <Tile
        icon="call"
        label={t('warnings:call')}
        onPress={() =>
          dispatcher ? dial(dispatcher.phone) : router.push(`/permits/${permitId}/contacts`)
        }
      />
      {status !== 'toStart' && (!paused || canResume) && (
        <Tile
          icon={paused ? 'play' : 'cafe'}
          label={t(paused ? 'rest.resume' : 'rest.pause')}
          onPress={() => guidance.command(paused ? 'resume' : 'pause')}
        />
      )}
      <HoldButton label={t('endTrip')} onHeld={() => guidance.command('end')} />
    </Row>
  );
}
