/** Inter at 12 px, on average. */
const CHARACTER_PX = 6.8;
const PADDING_PX = 2;

interface Bar {
  widthPx: number;
  /** The least that a thumb can hit. */
  touchPx: number;
  fontScale: number;
}

/**
 * Six equal tabs cut "Dokumente" short on a small phone, so each gets the width of its label.
 * Where even that is too much, as in Hungarian, only the open tab keeps its label.
 */
export function fitTabs(labels: string[], openIndex: number, bar: Bar) {
  const wantedPx = labels.map((label) =>
    Math.max(bar.touchPx, label.length * CHARACTER_PX * bar.fontScale + PADDING_PX),
  );
  const allFit = wantedPx.reduce((sum, px) => sum + px) <= bar.widthPx;
  const roomForOnePx = bar.widthPx - (labels.length - 1) * bar.touchPx;
  return wantedPx.map((px, index) => {
    if (allFit) return { widthPx: px, hasLabel: true };
    if (index === openIndex) return { widthPx: Math.min(px, roomForOnePx), hasLabel: true };
    return { widthPx: bar.touchPx, hasLabel: false };
  });
}
