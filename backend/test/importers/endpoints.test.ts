import { LIMITS, routeFileSchema } from '@otn/domain';
import { expect, it } from 'vitest';
import { startTestServer } from '../support';

const dispatcher = await (await startTestServer()).signIn('dispatcher');

function send(path: string, content: string | Buffer) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload.bin');
  return dispatcher.post(path, form);
}

it('answers a route file with its lines', async () => {
  const answer = await send(
    '/route-files',
    '{"type":"LineString","coordinates":[[11,49],[11,49.001]]}',
  );
  expect(answer.headers['content-type']).toContain('application/json');
  expect(routeFileSchema.parse(answer.json()).lines).toMatchObject([
    { lengthM: expect.closeTo(111.2, 1), warnings: [] },
  ]);
});

it('reads a table in the western code page, or in one that is named', async () => {
  const csv = Buffer.from('Auflage;Meter\r\n\x84Br\xFCcke\x93 \x96 Halt;900', 'latin1');
  const polish = Buffer.from('Text\r\nW\xEAze\xB3', 'latin1');
  const named = await send('/condition-tables?encoding=windows-1250', polish);
  expect(named.json().rows).toMatchObject([{ text: 'Węzeł' }]);
  const { rows } = (await send('/condition-tables', csv)).json();
  expect(rows).toMatchObject([{ text: '„Brücke“ – Halt', chainageM: 900 }]);
});

it.each([
  [422, 'incompleteFile', () => send('/route-files', '<gpx><trk>')],
  [413, 'tooLarge', () => send('/route-files', Buffer.alloc(LIMITS.routeFileBytes + 1))],
  [413, 'tooLarge', () => send('/route-files', `<kml>${'<a>'.repeat(100)}`)],
  [400, 'invalid', () => dispatcher.post('/route-files', { file: 'x' })],
])('refuses with %i %s', async (status, code, request) => {
  const answer = await request();
  expect([answer.statusCode, answer.json().code]).toEqual([status, code]);
});
