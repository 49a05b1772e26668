import type { OsmElement } from '../osm';
import { drawLandscape } from './landscape';
import { drawMotorways } from './motorways';
import { Sketch, toLatLon } from './sketch';
import { corner, drawTown, SUBSTATION_GATE, TOWN, WORKS_GATE } from './town';

export const PRACTICE_NAME = `${TOWN} (practice region)`;

/** From the works through the roundabout and the town, and by the cloverleaf to the substation. */
export const PRACTICE_TOUR = {
  vias: [WORKS_GATE, corner(0, 6), [1588, 400] as const, SUBSTATION_GATE].map((spot) =>
    toLatLon(spot),
  ),
  startAddress: `Industriestraße 1, ${TOWN}`,
  endAddress: `Umspannwerk, Ostenauer Straße 1, ${TOWN}`,
};

/** An invented place of about 7 by 5 km, with one of everything that a heavy transport meets. */
export function drawPracticeRegion(): OsmElement[] {
  const sketch = new Sketch();
  drawLandscape(sketch);
  drawMotorways(sketch);
  drawTown(sketch);
  return sketch.elements();
}
