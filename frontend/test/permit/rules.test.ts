import { fitTabs } from '@/features/permit-detail/tab-widths';
import {
  codeAccepted,
  lockoutSlice,
  minutesLocked,
  serverLocked,
  wrongCodeTried,
} from '@/store/slices/lockout.slice';
import { pastedShare } from '@/features/sharing/pasted-share';
import { withAxleAdded, withAxleRemoved } from '@/features/vehicle/services/axles';
import { faultsOf } from '@/features/vehicle/services/vehicle-check';
import { LANGUAGE_NAMES } from '@/i18n/languages';

const MINUTE = 60_000;
const nowMs = Date.UTC(2027, 0, 6);

describe('the lockout', () => {
  const after = (...actions: any[]) =>
    actions.reduce(lockoutSlice.reducer, lockoutSlice.getInitialState());
  const wrong = (count: number) => Array(count).fill(wrongCodeTried({ nowMs }));

  it('begins with the fifth wrong code and lasts 15 minutes', () => {
    expect(minutesLocked(after(...wrong(4)), nowMs)).toBe(0);
    const locked = after(...wrong(5));
    expect(minutesLocked(locked, nowMs)).toBe(15);
    expect(minutesLocked(locked, nowMs + 15 * MINUTE - 1)).toBe(1);
    expect(minutesLocked(locked, nowMs + 15 * MINUTE)).toBe(0);
  });

  it('counts anew after a right code', () => {
    expect(minutesLocked(after(...wrong(4), codeAccepted(), ...wrong(4)), nowMs)).toBe(0);
  });

  it('follows the server, which also counts other devices', () => {
    expect(minutesLocked(after(serverLocked({ nowMs, retryAfterS: 170 })), nowMs)).toBe(3);
  });

  it('does not grow when the clock is corrected backwards', () => {
    expect(minutesLocked(after(...wrong(5)), nowMs - 5 * MINUTE)).toBe(15);
    expect(minutesLocked(after(...wrong(5)), nowMs - 9_000 * MINUTE)).toBe(0);
  });
});

it.each(Object.keys(LANGUAGE_NAMES))(
  'reads the share message that was copied in %s',
  (language) => {
    const message = require(`../../src/locales/${language}/sharing.json`)
      .share.message.replace('{{permitId}}', 'B63-MP1-907')
      .replace('{{code}}', '051485');
    expect(pastedShare(message)).toEqual({ permitId: 'B63-MP1-907', code: '051485' });
  },
);

describe('the axle list', () => {
  const axles = [
    { index: 0, loadT: 7.5, spacingToNextM: 3.6 },
    { index: 1, loadT: 10, spacingToNextM: 1.4 },
    { index: 2, loadT: 10, spacingToNextM: null },
  ];

  it('continues the last axle group', () => {
    expect(withAxleAdded(axles).slice(2)).toEqual([
      { index: 2, loadT: 10, spacingToNextM: 1.4 },
      { index: 3, loadT: 10, spacingToNextM: null },
    ]);
  });

  it.each([0, 1, 2])('stays numbered, with no spacing at its end, without axle %i', (index) => {
    const left = withAxleRemoved(axles, index);
    expect(left.map((axle) => axle.index)).toEqual([0, 1]);
    expect(left.map((axle) => axle.spacingToNextM === null)).toEqual([false, true]);
  });

  it('names each missing value, and a sum that is over half a tonne off', () => {
    const vehicle = { lengthM: 20, widthM: 3, heightM: 4, totalWeightT: 28, axles };
    expect(faultsOf(vehicle)).toEqual({});
    expect(faultsOf({ ...vehicle, totalWeightT: 28.1 })).toEqual({ axles: 'axleSum' });
    expect(faultsOf({ ...vehicle, widthM: undefined, axles: withAxleAdded([]) })).toEqual({
      widthM: 'required',
      'axles.0.loadT': 'required',
    });
  });
});

describe('six tabs on a 360 px phone', () => {
  const bar = { widthPx: 360, touchPx: 48, fontScale: 1 };
  const german = ['Deckblatt', 'Fahrzeug', 'Route', 'Auflagen', 'Dokumente', 'Kontakte'];
  const hungarian = ['Borítólap', 'Jármű', 'Útvonal', 'Feltételek', 'Dokumentumok', 'Kapcsolatok'];

  it('are all labelled in German', () => {
    expect(fitTabs(german, 0, bar).every((tab) => tab.hasLabel)).toBe(true);
  });

  it.each([
    [hungarian, 1],
    [german, 2],
  ])(
    'keep the open tab’s label and a thumb’s width for %p at text size %p',
    (labels, fontScale) => {
      labels.forEach((_, open) => {
        const tabs = fitTabs(labels, open, { ...bar, fontScale });
        expect(tabs[open]!.hasLabel).toBe(true);
        expect(tabs.reduce((sum, tab) => sum + tab.widthPx, 0)).toBeLessThanOrEqual(360);
        expect(Math.min(...tabs.map((tab) => tab.widthPx))).toBeGreaterThanOrEqual(48);
      });
    },
  );
});
