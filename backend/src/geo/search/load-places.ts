import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { holdLock } from '../../db/locks';
import { places } from '../../db/schema/places';
import { readPlaces } from './places-file';
import { learnWords } from './vocabulary';

/** Makes a region searchable, once, however many processes start with it. */
export async function loadPlaces(
  db: Db,
  region: { id: string; placesFile: string },
): Promise<void> {
  await db.transaction(async (tx) => {
    await holdLock(tx, 'places');
    const loaded = await tx.select().from(places).where(eq(places.regionId, region.id)).limit(1);
    if (loaded.length > 0) return;
    await tx.delete(places);
    for await (const batch of readPlaces(region.placesFile)) {
      await tx.insert(places).values(batch.map((entry) => ({ ...entry, regionId: region.id })));
    }
    // New rows wait in an unsorted list until a vacuum, which the embedded database never runs.
    await tx.execute(`select gin_clean_pending_list('places_terms')`);
    await tx.execute('analyze places');
  });
  await learnWords(db);
}
