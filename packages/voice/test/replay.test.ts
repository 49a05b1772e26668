import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { readBundle, readTrack } from '../cli/read-input';
import { bundleOf, ground, START } from '../../guidance/test/support';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const replay = (...files: string[]) =>
  spawnSync('npm', ['run', '-s', 'replay', '--', ...files], { encoding: 'utf8' });

const bundle = file(
  'bundle.json',
  JSON.stringify(
    bundleOf(
      [
        [0, 0],
        [1500, 0],
      ],
      [1000],
    ),
  ),
);
const fixes = Array.from({ length: 76 }, (_, s) => ({
  t: START + 1000 * s,
  ...ground(20 * s, 0),
  speedMps: 20,
}));
const lines = fixes.map((fix) => JSON.stringify(fix));
const points = fixes.map(
  ({ t, lat, lon }) =>
    `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t).toISOString()}</time>` +
    '<extensions><x:speed>20</x:speed></extensions></trkpt>',
);
const gpx = (trackPoints: string[]) =>
  `<?xml version="1.0"?>\n<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="urn:x"><trk><trkseg>\n${trackPoints.join('\n')}\n</trkseg></trk></gpx>`;

describe('replay', () => {
  it('runs a JSONL track and a recorded GPX alike', () => {
    const tracks = [
      file('a.jsonl', `\uFEFF${lines.join('\r\n')}\r\n\r\n`),
      file('a.gpx', gpx(points)),
    ];
    const events = replay(bundle, ...tracks)
      .stdout.trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    for (const track of tracks) {
      const said = events.filter((event) => event.track === track && event.type === 'condition');
      expect(said.map(({ t }) => Math.round((t - START) / 100))).toEqual([350, 475]);
    }
  });

  it('prints nothing but the file and line of a bad input', () => {
    const bad = file('bad.jsonl', [lines[0], '', '{"t": 1, "lat": "north", "lon": 2}'].join('\n'));
    const { status, stdout, stderr } = replay(bundle, file('good.jsonl', lines.join('\n')), bad);
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr).toContain(`${bad}:3: lat:`);
  });

  it.each([
    ['cut.jsonl', `${lines[0]}\n{"t":`, 'cut.jsonl:2:'],
    ['seconds.jsonl', '{"t": 1800000000, "lat": 50, "lon": 10}', ':1: t: expected milliseconds'],
    ['empty.jsonl', '\n', 'it holds no fixes'],
    ['untimed.gpx', gpx([points[0], '<trkpt lat="50" lon="10"/>']), 'untimed.gpx:4: time:'],
    ['comma.gpx', gpx([points[0].replace('"50"', '"50,1"')]), 'comma.gpx:3: lat:'],
    ['open.gpx', gpx([points[0], '<trkpt>']), /open\.gpx:[45]:/],
  ])('refuses %s', (name, text, message) => {
    expect(() => readTrack(file(name, text))).toThrow(message);
  });

  it('names what is wrong with a bundle', () => {
    expect(() => readBundle(file('b.json', '{\n"routePoints": [],\n}'))).toThrow('b.json:3:');
    expect(() => readBundle(file('c.json', '{"routePoints": []}'))).toThrow('c.json: routePoints:');
  });
});
