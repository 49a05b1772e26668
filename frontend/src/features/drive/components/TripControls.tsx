import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { dial } from '@/lib/dial';
import { useObservable } from '@/lib/use-observable';
import type { LiveGuidance } from '@/runtime/trip/live-guidance';
import { useDispatcher } from '../hooks/use-dispatcher';
import { useScale } from '../hooks/use-scale';
import { HoldButton } from './HoldButton';
import { Tile } from './Tile';

/** On a smaller dashboard, three words leave End trip no room. */
const WORDED_FROM_SCALE = 0.9;

export function TripControls({ guidance, permitId }: { guidance: LiveGuidance; permitId: string }) {
  const { t } = useTranslation(['drive', 'warnings']);
  const dispatcher = useDispatcher(permitId);
  const bare = useScale() < WORDED_FROM_SCALE;
  const { paused, canResume, status } = useObservable(guidance.scene).view;
  return (
    <Row gap="xs" style={{ alignItems: 'stretch' }}>
      <Tile
        bare={bare}
        icon="document-text"
        label={t('documents')}
        onPress={() => router.push(`/permits/${permitId}/documents`)}
      />
      <Tile
        bare={bare}
        icon="call"
        label={t('warnings:call')}
        onPress={() =>
          dispatcher ? dial(dispatcher.phone) : router.push(`/permits/${permitId}/contacts`)
        }
      />
      {status !== 'toStart' && (!paused || canResume) && (
        <Tile
          bare={bare}
          icon={paused ? 'play' : 'cafe'}
          label={t(paused ? 'rest.resume' : 'rest.pause')}
          onPress={() => guidance.command(paused ? 'resume' : 'pause')}
        />
      )}
      <HoldButton label={t('endTrip')} onHeld={() => guidance.command('end')} />
    </Row>
  );
}
