import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

interface Density {
  /** Of the official text on the leading card. */
  lines: number;
  /** Of the official text on the other cards. */
  otherLines: number;
  /** Banners and pictograms are smaller, and the other cards' heads are one row with their first rule. */
  tight?: boolean;
  /** The cards may take the map's room too. */
  coversMap?: boolean;
  /** The condition after the next is left out. */
  onlyNext?: boolean;
  /** The leading card has such a head too, and this is what becomes of further rules. */
  furtherRules?: 'worded' | 'signs' | 'hidden';
}

const CRAMPED = { lines: 0, otherLines: 0, tight: true, coversMap: true, onlyNext: true };

/**
 * From roomy to cramped. The official words give way before the rules' wording, which is in the
 * driver's language. A card never does.
 */
export const DENSITIES: Density[] = [
  { lines: 9, otherLines: 4 },
  { lines: 6, otherLines: 2 },
  { lines: 6, otherLines: 0 },
  { lines: 4, otherLines: 0 },
  { lines: 3, otherLines: 0 },
  { lines: 2, otherLines: 0 },
  { lines: 2, otherLines: 0, tight: true },
  { lines: 2, otherLines: 0, tight: true, onlyNext: true },
  { ...CRAMPED, lines: 2 },
  { ...CRAMPED, lines: 1 },
  CRAMPED,
  { ...CRAMPED, furtherRules: 'worded' },
  { ...CRAMPED, furtherRules: 'signs' },
  { ...CRAMPED, furtherRules: 'hidden' },
];

export const DensityContext = createContext(DENSITIES[0]!);
export const useDensity = () => use(DensityContext);

/**
 * The roomiest density at which a view fits, since nobody scrolls while driving. Each is tried
 * before the screen is painted, and again whenever the room or the view's content changes.
 */
export function useFittingDensity(roomPx: number, mapPx: number) {
  const ref = useRef<View>(null);
  const fittedPx = useRef(0);
  const [attempt, setAttempt] = useState({ step: 0, roomPx });
  if (attempt.roomPx !== roomPx) setAttempt({ step: 0, roomPx });

  useLayoutEffect(() => {
    const { step, roomPx } = attempt;
    fittedPx.current = ref.current?.offsetHeight ?? 0;
    const allowedPx = DENSITIES[step]!.coversMap ? roomPx : roomPx - mapPx;
    if (fittedPx.current > allowedPx && step < DENSITIES.length - 1) {
      setAttempt({ step: step + 1, roomPx });
    }
  }, [attempt, mapPx]);

  function onLayout() {
    if (ref.current?.offsetHeight !== fittedPx.current) setAttempt({ step: 0, roomPx });
  }
  return { density: DENSITIES[attempt.step]!, ref, onLayout };
}
