import type { PageBox } from '@otn/domain';

/** A share of the page's width, so that a mark does not touch its letters. */
const PADDING = 0.006;

const percent = (share: number) => `${(100 * share).toFixed(2)}%`;

/** Marks rectangles on pdf.js's pages. As a style it outlasts their being drawn again, and needs no text on them. */
export function sourceMarksCss(boxes: readonly PageBox[], colour: string): string {
  return [...new Set(boxes.map(({ page }) => page))]
    .map((page) => {
      const layers = boxes
        .filter((box) => box.page === page)
        .map(({ x, y, width, height }) => {
          const padded = Math.min(0.999, width + 2 * PADDING);
          // A background's position is a share of the room that its size leaves.
          const at = `${percent((x - PADDING) / (1 - padded))} ${percent(y / (1 - height))}`;
          return `linear-gradient(${colour}, ${colour}) ${at} / ${percent(padded)} ${percent(height)} no-repeat`;
        });
      return `.pdfViewer .page[data-page-number='${page}']::before {
        content: ''; position: absolute; inset: 0; z-index: 1; pointer-events: none;
        background: ${layers.join(', ')};
      }`;
    })
    .join('\n');
}
