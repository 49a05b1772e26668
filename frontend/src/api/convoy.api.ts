import { convoySchema, type Sighting } from '@otn/domain';
import { bodyOf } from './answers';
import { api } from './client';

/** A later answer is out of date, and the next report would wait for it. */
const TIMEOUT_MS = 5_000;

export const reportSighting = async (tripId: string, sighting: Sighting | null) =>
  bodyOf(
    convoySchema,
    await api.post(`/trips/${tripId}/convoy`, { sighting }, { timeout: TIMEOUT_MS }),
  );
