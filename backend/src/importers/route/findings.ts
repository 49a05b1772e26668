import { LIMITS, type LatLon } from '@otn/domain';
import { Refusal } from '../refusal';

/** A file often holds its route twice, as a track and as a planner's route. */
const MAX_POINTS_IN_FILE = 2 * LIMITS.routePoints;
export const MAX_NESTING = 64;

/** One named thing in a file: a GPX track or route, a KML placemark, a GeoJSON feature. */
export interface FoundLine {
  name: string;
  turnPointsOnly: boolean;
  pieces: LatLon[][];
}

const degrees = (value: unknown) =>
  typeof value === 'number' ? value : Number(String(value).trim().replace(',', '.') || NaN);

/** What the reader of a format has come across, held to the limits as it goes. */
export class Findings {
  readonly lines: FoundLine[] = [];
  /** What to tell the sender if no line turns up. */
  otherwise: 'noLine' | 'onlyPlaces' | 'networkLink' = 'noLine';
  line: FoundLine = { name: '', turnPointsOnly: false, pieces: [] };
  private piece: LatLon[] = [];
  private pointsInLine = 0;
  private pointsInFile = 0;

  startLine(name = '') {
    this.line = { name, turnPointsOnly: false, pieces: [] };
    this.pointsInLine = 0;
    this.startPiece();
  }

  startPiece() {
    this.piece = [];
  }

  addPoint(lat: unknown, lon: unknown) {
    const point = { lat: degrees(lat), lon: degrees(lon) };
    if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)) {
      throw new Refusal('badCoordinates', `"${lat ?? ''}, ${lon ?? ''}"`.slice(0, 80));
    }
    if (++this.pointsInLine > LIMITS.routePoints || ++this.pointsInFile > MAX_POINTS_IN_FILE) {
      throw new Refusal('tooLarge', `over ${LIMITS.routePoints} points`);
    }
    if (this.pointsInLine === 1) this.lines.push(this.line);
    if (this.piece.length === 0) this.line.pieces.push(this.piece);
    this.piece.push(point);
  }
}
