/** The width that the cards are drawn for at scale 1, and the gap around them. */
const CARD_PX = 372;
const GAP_PX = 8;
const TALL_PX = 700;
/** Of an upright screen, what is kept for the map while shorter texts can make room. */
const MAP_SHARE = 0.16;

/** How the drive screen divides the area that no bar or notch covers. */
export function driveFrame(width: number, height: number) {
  const beside = width > height;
  const byWidth = Math.max(0.78, width / (beside ? 2.1 : 1) / (CARD_PX + 2 * GAP_PX));
  const scale = Math.min(1.35, byWidth, Math.max(0.86, height / 520));
  const gap = Math.round(GAP_PX * scale);
  return {
    /** The cards stand beside the map, not above it. */
    beside,
    /** A tablet on its side has room for all cards in one column, which leaves the map its height. */
    oneColumn: beside && height >= TALL_PX,
    scale,
    gap,
    columnPx: Math.min(CARD_PX * scale, (width - 3 * gap) / 2),
    mapPx: beside ? 0 : MAP_SHARE * height,
  };
}
