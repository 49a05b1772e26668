import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { newCompany, ok, outcome, pdfOfSize, share, tripRecord } from '../support/samples';

const { app, routes, permitId, anonymous, signIn } = await startTestServer();
const [dispatcher, driver, lapsed, operator] = await Promise.all(
  ['dispatcher', 'driver', 'lapsed', 'operator'].map((who) => signIn(who)),
);
// Both are dispatchers, so that it is their company and not their role that stops them.
const stranger = await signIn(...(await newCompany(operator)));
const holder = await signIn(...(await newCompany(operator)));
const code = await share(dispatcher, holder, permitId);
const trip = tripRecord(permitId);
ok(await driver.post('/trips', trip));
const { version, draft } = ok(await dispatcher.get(`/permits/${permitId}/draft`));
const lorry = ok(
  await dispatcher.post('/vehicles', { name: 'Lorry', vehicle: draft.parts[0].vehicle }),
);
const before = ok(await dispatcher.get(`/permits/${permitId}`));

const IN = 'let in';
const [NO, ROLE, LAPSED, HIDDEN] = [
  '401 unauthorized',
  '403 forbidden',
  '403 subscription',
  '404 notFound',
];
const CALLERS = { anonymous, lapsed, operator, stranger, holder, driver };

// prettier-ignore
const EXPECTED = {
  //               anonymous lapsed  operator stranger holder  driver
  public:         [IN,       IN,     IN,      IN,      IN,     IN],
  signedIn:       [NO,       IN,     IN,      IN,      IN,     IN],
  employee:       [NO,       IN,     ROLE,    IN,      IN,     IN],
  member:         [NO,       LAPSED, ROLE,    IN,      IN,     IN],
  dispatcher:     [NO,       LAPSED, ROLE,    IN,      IN,     ROLE],
  operator:       [NO,       ROLE,   IN,      ROLE,    ROLE,   ROLE],
  hasPermit:      [NO,       LAPSED, ROLE,    HIDDEN,  IN,     IN],
  ownsPermit:     [NO,       LAPSED, ROLE,    HIDDEN,  ROLE,   IN],
  editsPermit:    [NO,       LAPSED, ROLE,    HIDDEN,  ROLE,   ROLE],
  ownDispatcher:  [NO,       LAPSED, ROLE,    HIDDEN,  HIDDEN, ROLE],
  drivesPermit:   [NO,       HIDDEN, ROLE,    HIDDEN,  IN,     IN],
  drivesTrip:     [NO,       LAPSED, ROLE,    HIDDEN,  HIDDEN, IN],
};

const unchanged = (value: unknown) => ({ value, base: value });

/** Every route, with a body that is valid wherever the answer depends on whose thing it is. */
const TABLE: Record<string, [keyof typeof EXPECTED, body?: () => unknown]> = {
  'GET /health': ['public'],
  'POST /stand-in/clock': ['public'],
  'POST /auth/login': ['public'],
  'POST /auth/refresh': ['public'],
  'POST /auth/logout': ['public'],
  'GET /me': ['signedIn'],
  'PATCH /me': ['signedIn'],
  'POST /me/password': ['signedIn'],
  'GET /company/subscription': ['signedIn'],
  'GET /company': ['employee'],
  'PATCH /company': ['dispatcher', () => ({ dispatchPhone: null })],
  'GET /company/users': ['dispatcher'],
  'POST /company/users': ['dispatcher'],
  'PATCH /company/users/:id': ['ownDispatcher', () => ({ name: 'Taken over' })],
  'DELETE /company/users/:id': ['ownDispatcher'],
  'POST /company/users/:id/reset-password': ['ownDispatcher'],
  'GET /operator/companies': ['operator'],
  'POST /operator/companies': ['operator'],
  'PUT /operator/companies/:id': ['operator'],
  'GET /operator/companies/:id/dispatchers': ['operator'],
  'POST /operator/companies/:id/dispatchers/:userId/reset-password': ['operator'],
  'GET /operator/system': ['operator'],
  'GET /permits': ['member'],
  'POST /permits': ['dispatcher'],
  'POST /permits/from-pdf': ['member'],
  'POST /permits/redeem': ['member'],
  'GET /permits/:id': ['hasPermit'],
  'GET /permits/:id/bundle': ['hasPermit'],
  'GET /permits/:id/revisions': ['editsPermit'],
  'GET /permits/:id/revisions/:revision': ['editsPermit'],
  'GET /permits/:id/corridor': ['hasPermit'],
  'GET /permits/:id/corridor/info': ['hasPermit'],
  'GET /permits/:id/route.gpx': ['hasPermit'],
  'PUT /permits/:id/drivers/:userId': ['editsPermit', () => ({ assigned: true })],
  'PUT /permits/:id/notes': ['hasPermit', () => unchanged('')],
  'PUT /permits/:id/vehicle-edit': ['ownsPermit', () => unchanged(null)],
  'PUT /permits/:id/contacts/:contactId': ['ownsPermit', () => unchanged(null)],
  'GET /permits/:id/documents/:documentId': ['hasPermit'],
  'PUT /permits/:id/documents/:documentId': ['hasPermit', () => pdfOfSize(100)],
  'PATCH /permits/:id/documents/:documentId': ['ownsPermit', () => ({ shared: false })],
  'DELETE /permits/:id/documents/:documentId': ['ownsPermit'],
  'POST /permits/:id/documents/:documentId/reading': ['editsPermit'],
  'GET /permits/:id/draft': ['editsPermit'],
  'PUT /permits/:id/draft': ['editsPermit', () => ({ version, draft })],
  'POST /permits/:id/release': ['editsPermit', () => ({ version, allConditionsTransferred: true })],
  'POST /permits/:id/duplicate': ['editsPermit'],
  'PUT /permits/:id/archived': ['editsPermit', () => ({ archived: false })],
  'POST /permits/:id/withdraw': ['editsPermit'],
  'DELETE /permits/:id': ['editsPermit'],
  'POST /permits/:id/share': ['ownsPermit'],
  'GET /permits/:id/sharing': ['ownsPermit'],
  'GET /permits/:id/share/:code/qr.svg': ['ownsPermit'],
  'GET /permits/:id/handout.pdf': ['ownsPermit'],
  'POST /trips': ['drivesPermit', () => tripRecord(permitId, { mode: 'escort' })],
  'POST /trips/:id/convoy': ['drivesTrip', () => ({ sighting: null })],
  'GET /vehicles': ['dispatcher'],
  'POST /vehicles': ['dispatcher'],
  'DELETE /vehicles/:id': ['ownDispatcher'],
  'GET /trips': ['dispatcher'],
  'GET /trips/:id': ['ownDispatcher'],
  'POST /trips/:id/close': ['ownDispatcher'],
  'GET /trips/:id/report.pdf': ['ownDispatcher'],
  'GET /trips/:id/report.csv': ['ownDispatcher'],
  'GET /push': ['member'],
  'GET /map': ['member'],
  'GET /map/tiles/:z/:x/:y': ['member'],
  'GET /geo/search': ['member'],
  'POST /route': ['member'],
  'POST /route/leg': ['dispatcher'],
  'POST /route/inspect': ['dispatcher'],
  'POST /route/guidance': ['dispatcher'],
  'POST /route/from-words': ['dispatcher'],
  'POST /route/survey': ['dispatcher'],
  'POST /route/places': ['dispatcher'],
  'GET /structures': ['dispatcher'],
  'PUT /structures/register': ['dispatcher'],
  'DELETE /structures/register': ['dispatcher'],
  'POST /route-files': ['dispatcher'],
  'POST /permit-files': ['dispatcher'],
  'POST /condition-tables': ['dispatcher'],
  // Last, because the driver's calls take effect.
  'DELETE /permits/:id/sharing/codes/:code': ['editsPermit'],
  'DELETE /permits/:id/sharing/holders/:userId': ['ownsPermit'],
};

const [driverId, holderId] = await Promise.all(
  [driver, holder].map(async (who) => ok(await who.get('/me')).id),
);

const spare = ok(
  await dispatcher.post('/company/users', {
    email: 'spare@demo.example',
    name: '',
    role: 'dispatcher',
  }),
);
const { companyId } = spare.user;

function addressOf(pattern: string) {
  const id =
    { trips: trip.id, company: driverId, operator: companyId, vehicles: lorry.id }[
      pattern.split('/')[1]
    ] ?? permitId;
  const { permitDocumentId: documentId } = draft;
  const values = {
    id,
    code,
    revision: 1,
    documentId,
    contactId: 'nobody',
    userId: pattern.includes('dispatchers') ? spare.user.id : holderId,
    z: 0,
    x: 0,
    y: 0,
  };
  const path = pattern.replace(/:(\w+)/g, (_, name) => values[name]);
  return `/api/v1${path}?kind=own&fileName=a.pdf&code=${code}&q=x`;
}

describe('the route table', () => {
  test('is listed here whole', () => {
    const served = routes.filter((route) => /^(?!HEAD)\w+ \/api\/v1\//.test(route));
    expect(served.map((route) => route.replace('/api/v1', '')).sort()).toEqual(
      Object.keys(TABLE).sort(),
    );
  });

  test.each(Object.entries(TABLE))('%s', async (route, [rule, body]) => {
    const [method, pattern] = route.split(' ') as [any, string];
    const seen = {};
    for (const [name, { token }] of Object.entries(CALLERS)) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const request = { url: addressOf(pattern), headers, payload: body?.() as any };
      const answer = await app.inject({ ...request, method });
      seen[name] = /^(40[134]|5)/.test(outcome(answer)) ? outcome(answer) : IN;
      if (method === 'GET') {
        expect((await app.inject({ ...request, method: 'HEAD' })).statusCode).toBe(
          answer.statusCode,
        );
      }
    }
    const names = Object.keys(CALLERS);
    expect(seen).toEqual(Object.fromEntries(names.map((name, at) => [name, EXPECTED[rule][at]])));
  });

  test("lists show a stranger nothing, and the walk has left the owner's permit alone", async () => {
    const permits = ok(await stranger.get('/permits'));
    expect(permits.map(({ id }) => id)).not.toContain(permitId);
    expect(ok(await stranger.get(`/trips?permitId=${permitId}`))).toEqual([]);
    expect(ok(await stranger.get('/company/users'))).toHaveLength(1);
    expect(ok(await dispatcher.get(`/permits/${permitId}`))).toEqual(before);
  });
});
