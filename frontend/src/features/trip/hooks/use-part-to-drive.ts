import { useState } from 'react';
import { usePermitDetails } from '@/features/permits';

/** Proposes the next part. It stays chosen from then on, so that a sync cannot swap it under a thumb. */
export function usePartToDrive(permitId: string, wantedId?: string) {
  const [partId, choosePart] = useState(wantedId);
  const permit = usePermitDetails(permitId, partId);
  if (permit.details && partId === undefined) choosePart(permit.details.partId);
  return { ...permit, choosePart };
}
