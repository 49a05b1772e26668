/** Inter at 12 px, a little generously, so that neighbouring labels never touch. */
function characterPx(character: string) {
  if (/[ fijlrtí]/.test(character)) return 4;
  if (/[mwжмшщюф]/i.test(character)) return 11;
  return character === character.toLowerCase() ? 7.3 : 8.6;
}

const labelPx = (label: string) => [...label].reduce((sum, next) => sum + characterPx(next), 0);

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
  const wantedPx = labels.map((label) => Math.max(bar.touchPx, labelPx(label) * bar.fontScale));
  const allFit = wantedPx.reduce((sum, px) => sum + px) <= bar.widthPx;
  const roomForOnePx = bar.widthPx - (labels.length - 1) * bar.touchPx;
  return wantedPx.map((px, index) => {
    if (allFit) return { widthPx: px, hasLabel: true };
    if (index === openIndex) return { widthPx: Math.min(px, roomForOnePx), hasLabel: true };
    return { widthPx: bar.touchPx, hasLabel: false };
  });
}
