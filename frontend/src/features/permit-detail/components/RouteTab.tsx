import type { ApprovedRoute } from '@otn/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Loading } from '@/components/ui';
import { useApprovedRoute } from '@/features/permits';
import { useShownPermit } from '../hooks/use-shown-permit';
import { PermitTab } from './PermitTab';
import { ShownPart } from './ShownPart';

type Content = (route: ApprovedRoute) => ReactNode;

/** A tab that shows something of the approved route, once there is one and it has loaded. */
export function RouteTab({ children }: { children: Content }) {
  const { t } = useTranslation('permit');
  const { permit, partId } = useShownPermit();
  return (
    <PermitTab scroll={false}>
      {permit.revision > 0 ? (
        <>
          <ShownPart />
          <Loaded key={partId} content={children} />
        </>
      ) : (
        <EmptyState icon="map" title={t('route.none')} text={t('state.draft.text')} />
      )}
    </PermitTab>
  );
}

function Loaded({ content }: { content: Content }) {
  const { permit, partId } = useShownPermit();
  const { data, error, refetch } = useApprovedRoute(permit.id, partId);
  if (data) return content(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
