import sax from 'sax';
import { Refusal } from '../refusal';
import { MAX_NESTING, type Findings } from './findings';

/** A recorder that logs heights, times and sensors fills 50 MB with about half as many. */
const MAX_ELEMENTS = 3_000_000;
/** The parser holds a name, attribute or comment to this length only between two writes. */
const CHUNK_CHARS = 2 ** 20;
Object.assign(sax, { MAX_BUFFER_LENGTH: CHUNK_CHARS });

/** Names come in lower case and without a namespace prefix. */
interface XmlReader {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, parent: string | undefined, text: string): void;
}

const gpxReader = (found: Findings): XmlReader => ({
  open(name, { lat, lon }) {
    if (name === 'trk' || name === 'rte') {
      found.startLine();
      found.line.turnPointsOnly = name === 'rte';
    }
    if (name === 'trkseg') found.startPiece();
    // Garmin lists the road's shape from each route point to the next as gpxx:rpt.
    if (name === 'rpt') found.line.turnPointsOnly = false;
    if (name === 'trkpt' || name === 'rtept' || name === 'rpt') found.addPoint(lat, lon);
    if (name === 'wpt') found.otherwise = 'onlyPlaces';
  },
  close(name, parent, text) {
    if (name === 'name' && (parent === 'trk' || parent === 'rte')) found.line.name = text;
  },
});

/** "lon,lat,height", with the spaces around commas that Google Earth forgives. */
const KML_TUPLE = /([^\s,]+)(?:\s*,\s*([^\s,]+))?(?:\s*,\s*[^\s,]+)?/g;

const kmlReader = (found: Findings): XmlReader => ({
  open(name) {
    if (name === 'placemark') found.startLine();
    if (name === 'linestring' || name === 'track') found.startPiece();
    if (name === 'networklink') found.otherwise = 'networkLink';
    if (name === 'point' && found.otherwise === 'noLine') found.otherwise = 'onlyPlaces';
  },
  close(name, parent, text) {
    if (name === 'name' && parent === 'placemark') found.line.name = text;
    if (name === 'coordinates' && parent === 'linestring') {
      for (const [, lon, lat] of text.matchAll(KML_TUPLE)) found.addPoint(lat, lon);
    }
    // An empty gx:coord stands for a moment without a position.
    if (name === 'coord' && parent === 'track' && text.trim()) {
      const [lon, lat] = text.trim().split(/\s+/, 2);
      found.addPoint(lat, lon);
    }
  },
});

/** Reads GPX or KML as a stream, so that a file past a limit is refused before it is all read. */
export function readXml(xml: string, found: Findings) {
  const parser = sax.parser(true);
  const path: string[] = [];
  let reader: XmlReader | undefined;
  let text = '';
  let elements = 0;

  parser.onopentag = (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    if (path.length === 0) {
      if (name !== 'gpx' && name !== 'kml') throw new Refusal('unknownFormat');
      reader = name === 'gpx' ? gpxReader(found) : kmlReader(found);
    }
    if (path.push(name) > MAX_NESTING) {
      throw new Refusal('tooLarge', `nested over ${MAX_NESTING} deep`);
    }
    if (++elements > MAX_ELEMENTS) throw new Refusal('tooLarge', `over ${MAX_ELEMENTS} elements`);
    text = '';
    reader?.open(name, (tag as sax.Tag).attributes);
  };
  parser.ontext = parser.oncdata = (part) => (text += part);
  parser.onclosetag = () => reader?.close(path.pop()!, path.at(-1), text);
  parser.onerror = ({ message }) => {
    const code = message.startsWith('Max buffer length') ? 'tooLarge' : 'incompleteFile';
    throw new Refusal(code, `${message.split('\n')[0]} in line ${parser.line + 1}`);
  };
  for (let at = 0; at < xml.length; at += CHUNK_CHARS)
    parser.write(xml.slice(at, at + CHUNK_CHARS));
  parser.close();
}
