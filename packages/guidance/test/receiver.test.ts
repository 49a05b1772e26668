import { placeAt } from '@otn/domain';
import { describe, expect, it } from 'vitest';
import { replayTrack } from '../src';
import { ground, mapped, noise, START, routeOf, straight, Trip } from './support';

const ON_THE_METRE = ['a advance 700', 'a reminder 950'];

function expectNear(trip: Trip, placesM: number[], withinM: number) {
  const said = trip.of('condition');
  expect(said).toHaveLength(placesM.length);
  said.forEach(({ trueM }, i) => expect(Math.abs(trueM - placesM[i])).toBeLessThan(withinM));
}

describe('in a tunnel', () => {
  it('a condition is spoken at its estimated place, and progress stays as confirmed', () => {
    const trip = new Trip(straight(3000, [1000])).drive(400).blind((t) => t.drive(1400));
    expect(trip.said).toEqual(ON_THE_METRE);
    expect(trip.of('condition').map((event) => event.estimated)).toEqual([true, true]);
    expect(trip.state.progressM).toBeCloseTo(400, 0);
    trip.drive(1600);
    expect(trip.of('gps').map((event) => event.weak)).toEqual([true, false]);
    expect([...trip.of('repeat'), ...trip.of('missed')]).toEqual([]);
  });

  it('a halt makes what was spoken too early come again at its true place', () => {
    const trip = new Trip(straight(5000, [1500])).drive(400);
    trip.blind((t) => t.drive(600).wait(90).drive(900)).drive(2000);
    expect(trip.of('repeat').map(({ trueM }) => Math.round(trueM))).toEqual([1200, 1450]);
    expect([trip.ids('condition'), trip.ids('passed')]).toEqual([['a', 'a'], ['a']]);
    expect(trip.states).toEqual(['onRoute']);
  });

  it('an estimate ends neither a stretch nor the trip, and stops after five minutes', () => {
    const trip = new Trip(straight(2000, [{ chainageM: 800, endChainageM: 900 }])).drive(400);
    trip.blind((t) => t.wait(299));
    expect(trip.of('estimatingStopped')).toEqual([]);
    expect(trip.blind((t) => t.wait(2)).of('estimatingStopped')).toHaveLength(1);
    expect([trip.states, trip.of('stretchEnd'), trip.dueAt]).toEqual([['onRoute'], [], null]);
    expect(trip.view.inForce).toHaveLength(1);
  });

  it('of 8 km that the map knows, announcements go on to its far portal and no further', () => {
    const tunnels = [{ name: '', fromM: 500, toM: 8_500 }];
    const trip = new Trip(mapped(12_000, { tunnels }, [8_000, 10_000])).drive(480);
    trip.blind((t) => t.drive(8_480));
    expect([trip.said, trip.of('estimatingStopped')]).toEqual([
      ['a advance 7700', 'a reminder 7950'],
      [],
    ]);
    trip.blind((t) => t.wait(200));
    expect([trip.ids('condition'), trip.of('estimatingStopped').length]).toEqual([['a', 'a'], 1]);
  });

  it.each([
    ['with a speed of 0', () => ({ speedMps: 0 })],
    ['with its last speed', (second: number) => ({ accuracyM: 3 + second })],
  ])('a position that has frozen %s is weak GPS', (_, extras) => {
    const trip = new Trip(straight(3000, [1000])).drive(400);
    const [frozenAt, { receiver }] = [trip.now, trip];
    const last = placeAt(trip.route.points, 400);
    trip.receiver = (fix) => ({ ...fix, ...last, ...extras((fix.t - frozenAt) / 1000) });
    trip.drive(1400).receiver = receiver;
    expect(trip.drive(1600).said).toEqual(ON_THE_METRE);
    expect(trip.of('gps').map(({ weak }) => weak)).toEqual([true, false]);
  });

  it('rough fixes that stay put halt the estimate, until they move on', () => {
    const trip = new Trip(straight(3000, [1000])).drive(400, 8);
    const random = noise(5);
    trip.receiver = (fix) => ({ ...fix, lat: fix.lat + random() / 4_000, accuracyM: 80 });
    expect(trip.wait(12).view).toMatchObject({ gpsWeak: true, speedKmh: 0 });
    expect(trip.wait(120).said).toEqual([]);
    expectNear(trip.drive(1100, 8), [700, 950], 20);
  });

  it('rough fixes that move on halt nothing, though they report a speed of 0', () => {
    const trip = new Trip(straight(3000, [1000])).drive(400);
    trip.receiver = (fix) => ({ ...fix, accuracyM: 80, speedMps: 0 });
    expect(trip.drive(1100).said).toEqual(ON_THE_METRE);
  });

  it('poor accuracy pauses deviation warnings but not announcements', () => {
    const trip = new Trip(straight(3000, [1000])).drive(500);
    trip.receiver = (fix) => ({ ...fix, ...ground(500, 200), accuracyM: 51 });
    expect(trip.drive(1100).said).toEqual(ON_THE_METRE);
    expect([trip.states, trip.view.gpsWeak]).toEqual([['onRoute'], true]);
  });
});

describe('wild fixes', () => {
  it.each([
    ['beside the route', ground(600, 90)],
    ['a little further on', ground(660, 0)],
    ['at the end', ground(3000, 0)],
    ['at 0°/0°', { lat: 0, lon: 0 }],
    ['of NaN', { lat: NaN, lon: NaN }],
    ['with no time', { t: NaN }],
    ['from the past', { t: 5, ...ground(3000, 0) }],
  ])('one %s moves nothing', (_, wild) => {
    const trip = new Trip(straight(3000, [1000])).drive(580);
    trip.second({ ...ground(600, 0), ...wild }, 20, 600);
    expect(trip.state.progressM).toBeLessThan(601);
    expect(trip.drive(1100).said).toEqual(ON_THE_METRE);
    expect(trip.states).toEqual(['onRoute']);
  });

  it('the first after a gap, at the end of the route, finishes nothing', () => {
    const trip = new Trip(straight(3000)).drive(400).blind((t) => t.drive(1400));
    trip.second(ground(3000, 0), 20, 1420).drive(1600);
    expect(trip.states).toEqual(['onRoute']);
    expect(trip.state.progressM).toBeCloseTo(1600, 0);
  });

  it('a jump of 5,000 km after a gap is a deviation and nothing more', () => {
    const trip = new Trip(straight(3000, [2000])).drive(400).wait(3);
    trip.blind((t) => t.wait(60)).wait(8, { lat: 5, lon: 10 });
    expect(trip.states).toEqual(['onRoute', 'deviated']);
    expect([trip.said, trip.ids('missed')]).toEqual([[], []]);
    expect(trip.state.progressM).toBeLessThan(415);
  });

  it('repeated and out-of-order ones are passed over', () => {
    const trip = new Trip(straight(3000, [1000]));
    const seen: any[] = [];
    trip.receiver = (fix) => {
      trip.send({ type: 'fixes', fixes: [fix, ...seen.slice(-3)] });
      seen.push(fix);
      return seen.at(-2);
    };
    expect(trip.drive(1100).said).toEqual(ON_THE_METRE);
  });
});

describe('a poor receiver', () => {
  it.each([
    ['-1 for speed and heading', { speedMps: -1, headingDeg: -1, accuracyM: -1 }],
    ['speed and heading stuck at 0', { speedMps: 0, headingDeg: 0 }],
    ['NaN extras', { speedMps: NaN, headingDeg: NaN, accuracyM: NaN }],
    ['a frozen heading', { headingDeg: 270 }],
    ['a frozen speed', { speedMps: 12 }],
  ])('with %s still announces on the metre', (_, extras) => {
    const trip = new Trip(straight(2000, [1000]));
    trip.receiver = (fix) => ({ ...fix, ...extras });
    expectNear(trip.drive(2000), [700, 950], 1);
    expect([trip.states, trip.of('wrongWay')]).toEqual([['onRoute', 'finished'], []]);
  });

  it('whose speed sticks at 0 in full flight is noticed at once', () => {
    const trip = new Trip(straight(2000, [1000])).drive(660);
    trip.receiver = (fix) => ({ ...fix, speedMps: 0 });
    expectNear(trip.drive(1100), [700, 950], 5);
  });

  it.each([0.3, 0.8, 1.4])('follows a crawl at %d m/s', (speedMps) => {
    const trip = new Trip(straight(600, [400]));
    const random = noise(3);
    trip.receiver = (fix) => ({ ...fix, lon: fix.lon + random() / 71_696 });
    expectNear(trip.drive(420, speedMps), [100, 350], 3);
  });

  it.each([
    ['reports 0', 0, 18],
    ['reports none', undefined, 4],
  ])('does not creep while parked if it %s for speed', (_, speedMps, driftM) => {
    const trip = new Trip(straight(2000, [1000])).drive(930, 5).drive(940, 1);
    for (let s = 0; s < 1800; s++) {
      const place = ground(940 + driftM * Math.sin(s / 40), driftM * Math.sin(s / 61));
      trip.second({ ...place, speedMps, accuracyM: 5 }, 0);
    }
    expect(trip.ids('condition')).toEqual(['a']);
    expect(trip.state.progressM).toBeLessThan(945);
  });

  it('does not take a jump at the moment of stopping for progress', () => {
    const trip = new Trip(straight(2000, [1000])).drive(930, 5).drive(936, 1);
    trip.wait(20, ground(956, 0));
    expect(trip.ids('condition')).toEqual(['a']);
    expect(trip.state.progressM).toBeLessThan(940);
  });

  it('rounds a hairpin by positions alone', () => {
    const corners = [
      [0, 0],
      [700, 0],
      [600, 30],
      [600, 600],
    ];
    const trip = new Trip(routeOf(corners, [1012]));
    // The receiver's error lies towards the leg that leads into the hairpin.
    trip.receiver = ({ t, lat, lon }) => ({ t, lat: lat - 2.5 / 111_229, lon });
    expectNear(trip.drive(1100, 4), [712, 962], 10);
  });

  it.each([-3_600_000, -12_000, 12_000])('whose clock is %d ms off works alike', (offMs) => {
    const trip = new Trip(straight(2000, [1000]));
    trip.receiver = (fix) => ({ ...fix, t: fix.t + offMs });
    expect(trip.wait(10).drive(1100).said).toEqual(ON_THE_METRE);
    expect(trip.of('gps')).toEqual([]);
  });

  it.each([0, 20])('whose date is out by a week rollover from second %d loses nothing', (from) => {
    const route = straight(2000, [1000]);
    const fixes = Array.from({ length: 60 }, (_, second) => ({
      ...ground(20 * second, 0),
      t: START + 1000 * second - (second >= from ? 1024 * 7 * 86_400_000 : 0),
      speedMps: 20,
    }));
    const trip = new Trip(route);
    fixes.forEach((fix, second) =>
      trip.send({ type: 'fixes', fixes: [fix], now: START + 1000 * second }),
    );
    for (const events of [trip.events, [...replayTrack(route, fixes)]]) {
      expect(events.map(({ type }) => type)).toEqual(['state', 'condition', 'condition', 'passed']);
    }
  });

  it('that has a new position only every third second still announces on the metre', () => {
    const trip = new Trip(straight(2000, [1000]));
    let [last, count]: any = [null, 0];
    trip.receiver = (fix) => ({ ...(last = count++ % 3 === 0 ? fix : last), t: fix.t });
    expect([trip.drive(1100).said, trip.of('gps')]).toEqual([ON_THE_METRE, []]);
  });

  it('whose speed is noise while parked does not creep', () => {
    const trip = new Trip(straight(2000, [1000])).drive(930, 5).drive(936, 1);
    const random = noise(9);
    for (let s = 0; s < 1800; s++) {
      const place = ground(936 + 18 * Math.sin(s / 40), 0);
      trip.second({ ...place, speedMps: 0.45 * random() ** 2, accuracyM: 5 }, 0);
    }
    expect(trip.state.progressM).toBeLessThan(942);
  });

  it.each([0, 1])('whose clock is off, and who repeats each fix %d s later, works', (lateS) => {
    const trip = new Trip(straight(2000, [1000]));
    const random = noise(3);
    const fixes = [];
    for (let second = 0; second < 55; second++) {
      const t = trip.now + 1000 * second;
      const [m, speedMps] = second < 5 ? [0, 0] : [20 * (second - 5), 20];
      fixes.push({ ...ground(m, 0), t: t - 60_000, speedMps, accuracyM: 3 });
      trip.send({ type: 'fixes', fixes: fixes.slice(-1), now: t + 250 + 250 * random() });
      trip.send({ type: 'fixes', fixes: fixes.slice(-1 - lateS).slice(0, 1), now: t + 990 });
    }
    expect(trip.ids('condition')).toEqual(['a', 'a']);
    expect(trip.of('gps').filter(({ t }) => t > trip.now + 5000)).toEqual([]);
  });

  it('goes on when the clock of the device is set back', () => {
    const trip = new Trip(straight(2000, [1000])).drive(400);
    trip.now -= 3_600_000;
    expect(trip.drive(1100).said).toEqual(ON_THE_METRE);
  });
});

describe('120 fixes in one late batch', () => {
  it('speak nothing stale, but record it, and say what holds now', () => {
    const over = { chainageM: 1200, endChainageM: 1300, speedLimitKmh: 5 };
    const holding = { chainageM: 2500, endChainageM: 2800 };
    const turns = [{ chainageM: 1500, kind: 'left' }];
    const trip = new Trip(straight(5000, [1000, over, holding, 2800], turns)).drive(200);
    const fixes = Array.from({ length: 120 }, (_, i) => ({
      ...placeAt(trip.route.points, 220 + 20 * i),
      t: trip.now + 1000 * (i + 1),
      speedMps: 20,
    }));
    trip.events = [];
    trip.send({ type: 'fixes', fixes, now: trip.now + 120_000 });
    expect(trip.events.filter((event) => !event.stale && event.type !== 'passed')).toMatchObject([
      { type: 'missed', conditionId: 'a', reason: 'unheard' },
      { type: 'missed', conditionId: 'b', reason: 'unheard' },
      { type: 'inForce', conditionIds: ['c'] },
      { type: 'condition', conditionId: 'd', stage: 'advance' },
    ]);
    expect(trip.of('condition')[0].distanceM).toBeCloseTo(200, 0);
    expect(trip.of('overspeed')).toMatchObject([{ stale: true }]);
  });
});
