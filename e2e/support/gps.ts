import { placeAt, routeLengthM, type LatLon, type RoutePoint } from '@otn/domain';
import type { Page } from '@playwright/test';
import { computeDestinationPoint } from 'geolib';

export interface TestFix extends LatLon {
  speedMps?: number;
  headingDeg?: number;
  accuracyM?: number;
}

interface Leg {
  fromM?: number;
  toM?: number;
  speedKmh?: number;
  /** To the right of the route. */
  offsetM?: number;
}

export function fixAt(route: RoutePoint[], chainageM: number, offsetM = 0): TestFix {
  const place = placeAt(route, chainageM);
  const { latitude, longitude } = computeDestinationPoint(place, offsetM, place.headingDeg + 90);
  return { lat: latitude, lon: longitude, headingDeg: place.headingDeg };
}

/** The browser's own geolocation, in real time: one position a second, with no speed or heading. */
export async function browserGps(page: Page, route: RoutePoint[], accuracy?: number) {
  await page.context().grantPermissions(['geolocation']);
  return async function be(chainageM: number, offsetM = 0, seconds = 1) {
    const { lat, lon } = fixAt(route, chainageM, offsetM);
    for (let second = 0; second < seconds; second++) {
      await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
      await page.waitForTimeout(1_000);
    }
  };
}

/**
 * A receiver for fast drives, installed before the page loads. Each fix moves the page's `Date`
 * on by a second but takes only `realMs`, so timers are not hurried and animations keep running.
 * Between two calls the page's `Date` stands still, so a slow test does not read as lost GPS.
 * Drawing the map without a GPU is what takes the time: `burst` fixes share one frame.
 */
export async function installGps(page: Page, { realMs = 8, burst = 1 } = {}) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    const RealDate = Date;
    let nowMs = Number(sessionStorage.gpsNowMs) || null;
    const now = () => nowMs ?? RealDate.now();
    window.Date = new Proxy(RealDate, {
      construct: (target, args) => Reflect.construct(target, args.length ? args : [now()]),
      get: (target, key) => (key === 'now' ? now : target[key]),
    });

    const watchers = new Map();
    // As in WebKit, the numbers are not the ones that a library would count by itself.
    let lastWatchId = 100;
    const asking = [];
    const latest = () => ({ coords: JSON.parse(sessionStorage.gpsCoords), timestamp: now() });
    Object.assign(navigator.geolocation, {
      watchPosition: (listener) => (watchers.set(++lastWatchId, listener), lastWatchId),
      clearWatch: (id) => watchers.delete(id),
      getCurrentPosition: (listener) =>
        sessionStorage.gpsCoords ? listener(latest()) : asking.push(listener),
    });
    Object.assign(window, {
      gpsWatchers: watchers,
      gpsSecond(fix) {
        sessionStorage.gpsNowMs = nowMs = now() + 1000;
        dispatchEvent(new Event('gpssecond'));
        if (!fix) return;
        sessionStorage.gpsCoords = JSON.stringify({
          latitude: fix.lat,
          longitude: fix.lon,
          accuracy: fix.accuracyM ?? 5,
          speed: fix.speedMps ?? null,
          heading: fix.headingDeg ?? null,
        });
        for (const listener of [...asking.splice(0), ...watchers.values()]) listener(latest());
      },
    });
  });

  /** One fix a second; null is a second without one. */
  const feed = (fixes: (TestFix | null)[]) =>
    page.evaluate(
      async ({ fixes, realMs, burst }) => {
        for (const [index, fix] of fixes.entries()) {
          (window as any).gpsSecond(fix);
          if (index % burst === 0) await new Promise((resolve) => setTimeout(resolve, realMs));
          // As on a device, what a fix has promised is settled before the next one comes.
          else for (let turn = 0; turn < 20; turn++) await null;
        }
      },
      { fixes, realMs, burst },
    );
  const watched = () => page.waitForFunction(() => (window as any).gpsWatchers.size > 0);

  return {
    feed,
    /** Also gives the answer to a request for the current position. */
    stand: (at: TestFix, seconds = 1) => feed(Array(seconds).fill({ ...at, speedMps: 0 })),
    /** Waits until the app follows the position, then drives the route or a part of it. */
    async drive(route: RoutePoint[], leg: Leg = {}) {
      const { fromM = 0, toM = routeLengthM(route), speedKmh = 54, offsetM = 0 } = leg;
      const speedMps = speedKmh / 3.6;
      const fixes = Array.from(
        { length: Math.floor((toM - fromM) / speedMps) + 1 },
        (_, second) => ({
          ...fixAt(route, fromM + second * speedMps, offsetM),
          speedMps,
        }),
      );
      await watched();
      await feed(fixes);
    },
  };
}
