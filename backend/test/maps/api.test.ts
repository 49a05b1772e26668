import { createHash } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../support';
import { decode, extract, scratchFolder, tileAt } from './fixtures';

const { context, signIn, permitId } = await startTestServer();
const driver = await signIn('driver');
const folder = await scratchFolder();
const corridor = `/permits/${permitId}/corridor`;

it('serves tiles along the demo route, and nothing where the map has none', async () => {
  const [{ lon, lat }] = (await driver.get(`/permits/${permitId}/bundle`)).json().routePoints;
  const tile = tileAt([lon, lat]);
  const answer = await driver.get(`/map/tiles/${tile.join('/')}`);
  expect(answer.headers['content-encoding']).toBe('gzip');
  expect(decode(answer.rawPayload, tile).streets.length).toBeGreaterThan(0);
  expect((await driver.get('/map/tiles/14/0/0')).statusCode).toBe(204);
  for (const wrong of ['2/4/0', '40/0/0', '3/-1/0', '3/a/0']) {
    expect((await driver.get(`/map/tiles/${wrong}`)).statusCode).toBe(400);
  }
});

it('cuts a corridor once, however many ask, and again only after a failure', async () => {
  const put = vi.spyOn(context.files, 'put').mockRejectedValueOnce(new Error('The disk is full.'));
  expect((await driver.get(corridor)).statusCode).toBe(500);
  put.mockClear();
  await Promise.all([1, 2, 3].map(() => driver.get(`${corridor}/info`)));
  await driver.get(`${corridor}?revision=1`);
  expect(put.mock.calls.filter(([key]) => key.endsWith('.pmtiles'))).toHaveLength(1);
});

it('sends the corridor in parts that add up to what its info says', async () => {
  const info = (await driver.get(`${corridor}/info`)).json();
  const head = await driver.get(corridor, { range: 'bytes=0-999' });
  const rest = await driver.get(corridor, { range: 'bytes=1000-', 'if-range': head.headers.etag });
  const whole = Buffer.concat([head.rawPayload, rest.rawPayload]);
  expect([head.statusCode, rest.statusCode]).toEqual([206, 206]);
  expect(whole.toString('latin1', 0, 7)).toBe('PMTiles');
  const md5 = createHash('md5').update(whole).digest('hex');
  expect(info).toEqual({ sizeBytes: whole.length, md5, uncovered: [] });
});

it('has no corridor for another company or an unknown revision', async () => {
  expect((await (await signIn('escort')).get(corridor)).statusCode).toBe(404);
  expect((await driver.get(`${corridor}?revision=9`)).statusCode).toBe(404);
});

it('searches the loaded region', async () => {
  const [first] = (await driver.get('/geo/search?q=Eschenfurt&lat=51.2&lon=10.2')).json();
  expect(first).toEqual({
    label: 'Eschenfurt',
    lat: expect.closeTo(51.2, 1),
    lon: expect.closeTo(10.2, 1),
  });
  expect((await driver.get(`/geo/search?q=${'a'.repeat(301)}`)).statusCode).toBe(400);
});

it('keeps a released route as it is when another map is loaded', async () => {
  const bundle = async () => (await driver.get(`/permits/${permitId}/bundle`)).json();
  const [before, { region }] = [await bundle(), context];
  const osm = extract();
  osm.way(
    [
      [1, 42],
      [1.01, 42],
    ],
    { highway: 'primary', name: 'Carrer Major' },
  );
  context.region = await osm.build(folder);
  onTestFinished(() => void (context.region = region));

  expect((await driver.get('/geo/search?q=carrer')).json()).toMatchObject([
    { label: 'Carrer Major' },
  ]);
  expect(before.maneuvers).not.toEqual([]);
  expect(await bundle()).toEqual(before);
});
