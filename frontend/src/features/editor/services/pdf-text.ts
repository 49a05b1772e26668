import { lettersOf, LIMITS, type Passage } from '@otn/domain';
import { type Line, unwrapText, withoutFurniture } from '@otn/domain/pages';

function textNodesOf(layer: Node): Text[] {
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

const pageOf = (layer: Element) =>
  Number(layer.closest<HTMLElement>('[data-page-number]')?.dataset.pageNumber);

/** The words selected in a PDF under `root`, and where they begin. */
export function selectedPassage(root: HTMLElement, lines: readonly Line[]) {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return undefined;
  const range = selection.getRangeAt(0);
  const layers = [...root.querySelectorAll('.textLayer')].filter((each) =>
    range.intersectsNode(each),
  );
  const [layer] = layers;
  const pages = layers.length > 1 ? layers.map(pageOf) : [];
  const crossed = lines.filter(({ sheet }) => pages.includes(sheet.page));
  const text = unwrapText(withoutFurniture(selection.toString(), crossed));
  if (!layer || !root.contains(range.commonAncestorContainer) || !text) return undefined;
  const before = new Range();
  before.setStart(layer, 0);
  before.setEnd(range.startContainer, range.startOffset);
  return {
    text,
    isTooLong: text.length > LIMITS.conditionChars,
    sourcePage: pageOf(layer),
    sourceOffset: lettersOf(before.toString()).length,
  };
}

/** The parts of passages that stand on one page, as ranges of its text layer. */
export function rangesOn(
  layer: HTMLElement,
  page: number,
  passages: readonly Passage[],
  letters: readonly string[],
): Range[] {
  const lettersBefore = (number: number) =>
    letters.slice(0, number - 1).reduce((sum, each) => sum + each.length, 0);
  const pageStart = lettersBefore(page);
  const pageLength = letters[page - 1]?.length ?? 0;
  const parts = passages
    .map(({ page: first, offset, length }) => {
      const from = lettersBefore(first) + offset - pageStart;
      return { from: Math.max(0, from), to: Math.min(pageLength, from + length) };
    })
    .filter(({ from, to }) => from < to);
  if (parts.length === 0) return [];

  const spots = textNodesOf(layer).flatMap((node) =>
    node.data.split('').flatMap((sign, at) => [...lettersOf(sign)].map(() => ({ node, at }))),
  );
  return parts.flatMap(({ from, to }) => {
    const [first, last] = [spots[from], spots[to - 1]];
    if (!first || !last) return [];
    const range = new Range();
    range.setStart(first.node, first.at);
    range.setEnd(last.node, last.at + 1);
    return [range];
  });
}
