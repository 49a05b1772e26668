import { LIMITS } from '@otn/domain';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { Refusal } from '../../src/importers/refusal';
import { readRouteFile } from '../../src/importers/route/read-route-file';

/** Points north along one meridian, a step being 111 m. */
const north = (...steps: number[]) => steps.map((step) => ({ lat: 49 + step / 1000, lon: 11 }));
const tags = (tag, points) => points.map((p) => `<${tag} lon="${p.lon}" lat="${p.lat}"/>`).join('');
const trk = (name, ...pieces) =>
  `<trk><name>${name}</name>${pieces.map((p) => `<trkseg>${tags('trkpt', p)}</trkseg>`).join('')}</trk>`;
const gpx = (body) => `<?xml version="1.0"?><gpx version="1.1">${body}</gpx>`;
const kml = (body) => `<kml><Document><Folder>${body}</Folder></Document></kml>`;
const lineString = (points) => ({
  type: 'LineString',
  coordinates: points.map(({ lat, lon }) => [lon, lat, 310]),
});
const zip = (files) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])),
  );
const read = (content) => readRouteFile(Buffer.from(content)).lines;
const refusal = (content) => {
  try {
    read(content);
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
};

const ROAD = north(0, 1, 2, 3);
const GPX = gpx(trk('Süd &amp; Nord', ROAD));
const KML = kml(`<Placemark><name><![CDATA[Süd & Nord]]></name><LineString><coordinates>
  ${ROAD.map(({ lat, lon }) => `${lon}, ${lat},0`).join('\n')}</coordinates></LineString></Placemark>
  <Placemark><Polygon><LinearRing><coordinates>1,1 2,2 1,2 1,1</coordinates></LinearRing></Polygon></Placemark>`);
const GEOJSON = JSON.stringify({
  type: 'Feature',
  properties: { name: 'Süd & Nord' },
  geometry: lineString(ROAD),
});

it.each([
  ['GPX', GPX],
  ['GPX with a byte-order mark', `\uFEFF${GPX}`],
  ['GPX in UTF-16', Buffer.from(`\uFEFF${GPX}`, 'utf16le')],
  ['GPX in Latin-1', Buffer.from(GPX.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1')],
  ['GPX with decimal commas', GPX.replace(/49\./g, '49,')],
  ['GPX in segments that meet', gpx(trk('Süd &amp; Nord', north(0, 1), north(1, 2, 3)))],
  ['KML', KML],
  ['KMZ', zip({ '__MACOSX/._doc.kml': '\0', 'files/a.png': 'x', 'doc.kml': KML })],
  ['GeoJSON', GEOJSON],
])('reads the same line from %s', (_, content) => {
  expect(read(content)).toEqual([
    { name: 'Süd & Nord', lengthM: expect.closeTo(333.6, 1), points: ROAD, warnings: [] },
  ]);
});

describe('lines that may not be the road', () => {
  it('puts a track before the turn points of the same file, and never joins them', () => {
    const lines = read(gpx(`<rte>${tags('rtept', north(0, 4))}</rte>${trk('track', ROAD)}`));
    expect(lines).toMatchObject([
      { points: ROAD, warnings: [] },
      { warnings: [{ kind: 'turnPointsOnly', fromIndex: 0, toIndex: 1 }] },
    ]);
  });

  it("takes Garmin's gpxx:rpt points as the road's shape", () => {
    const shape = `<extensions><gpxx:RoutePointExtension>${tags('gpxx:rpt', north(1, 2))}</gpxx:RoutePointExtension></extensions>`;
    const route = `<rte><rtept lat="49" lon="11"><name>A</name>${shape}</rtept>${tags('rtept', north(3))}</rte>`;
    expect(read(gpx(route))).toMatchObject([{ name: '', points: ROAD, warnings: [] }]);
  });

  it('shows a gap, and offers the pieces too', () => {
    const [whole, ...pieces] = read(gpx(trk('A', north(0, 1, 2), north(8, 9))));
    expect(whole.warnings).toEqual([
      {
        kind: 'gap',
        fromIndex: 2,
        toIndex: 3,
        fromM: expect.closeTo(222, 0),
        lengthM: expect.closeTo(667, 0),
      },
    ]);
    expect(pieces.map(({ name }) => name)).toEqual(['A (1/2)', 'A (2/2)']);
  });

  it('tells a long straight leg from a jump', () => {
    const coords = north(0, 1, 2, 9, 10, 900, 901).map(
      (p) => `<gx:coord>${p.lon} ${p.lat} 0</gx:coord>`,
    );
    const [line] = read(kml(`<Placemark><gx:Track>${coords.join('')}</gx:Track></Placemark>`));
    expect(line.warnings).toMatchObject([
      { kind: 'longStraight', fromIndex: 2 },
      { kind: 'jump', fromIndex: 4 },
    ]);
  });
});

describe('refusals', () => {
  const streets = Array.from({ length: 101 }, (_, at) => lineString(north(3 * at, 3 * at + 1)));
  const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::4314' } };

  it.each([
    ['incompleteFile', GPX.slice(0, -20)],
    ['incompleteFile', GEOJSON.slice(0, -5)],
    ['incompleteFile', zip({ 'doc.kml': KML }).subarray(0, 100)],
    ['noLine', ''],
    ['noLine', gpx(trk('empty', []))],
    ['noLine', gpx(trk('parked', north(1, 1)))],
    ['onlyPlaces', gpx(tags('wpt', ROAD))],
    ['networkLink', kml('<NetworkLink><Link><href>route.kml</href></Link></NetworkLink>')],
    ['noKml', zip({ 'readme.txt': 'x' })],
    ['unknownFormat', '<html><body>Sign in</body></html>'],
    ['unknownFormat', '{"error":"expired"}'],
    ['unknownFormat', '%PDF-1.7'],
    ['badCoordinates', GPX.replace('lat="49.001"', 'lat=""')],
    ['badCoordinates', JSON.stringify(lineString([{ lat: 5_480_000, lon: 650_000 }]))],
    ['badCoordinates', JSON.stringify({ ...lineString(ROAD), crs })],
    ['tooManyLines', JSON.stringify({ type: 'GeometryCollection', geometries: streets })],
    ['tooLarge', gpx('<a>'.repeat(100))],
    ['tooLarge', gpx(`<a b="${'x'.repeat(4_000_000)}"/>`)],
  ])('%s (%#)', (code, content) => expect(refusal(content)).toBe(code));

  it('takes the most points allowed, and not one more', () => {
    const line = (length) => Array.from({ length }, (_, at) => ({ lat: 49 + at / 1e5, lon: 11 }));
    const file = (length) => JSON.stringify(lineString(line(length)));
    expect(read(file(LIMITS.routePoints))[0].points.length).toBe(LIMITS.routePoints);
    expect(refusal(file(LIMITS.routePoints + 1))).toBe('tooLarge');
  });

  it('passes over a picture of several megabytes in a description', () => {
    const picture = `<description><![CDATA[${'x'.repeat(3_000_000)}]]></description>`;
    expect(read(KML.replace('</Placemark>', `${picture}</Placemark>`))).toEqual(read(KML));
  });

  it('counts what an archive unpacks to, whatever its header says', () => {
    const archive = Buffer.from(zip({ 'doc.kml': Buffer.alloc(LIMITS.routeFileBytes + 1, ' ') }));
    archive.writeUInt32LE(10, 22);
    expect(refusal(archive)).toBe('tooLarge');
  });

  it('never imports part of a file that was cut off', () => {
    fc.assert(
      fc.property(fc.constantFrom(GPX, KML, GEOJSON), fc.nat(), (file, at) => {
        expect(refusal(file.slice(0, at % file.length))).toBeDefined();
      }),
    );
  });
});
