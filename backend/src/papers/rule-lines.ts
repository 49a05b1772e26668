import {
  figureText,
  INSET,
  PICTOGRAM_GRID,
  pictogramOf,
  rulesOf,
  ruleText,
  WORDS_PICTOGRAM,
  type Pictogram,
  type Ruled,
  type RuleWriter,
  type Shape,
} from '@otn/domain';
import { fill, type Labels } from './labels';
import { PICTURE_SIZE, type PicturedLine } from './paper';

function drawShapes(pdf: PDFKit.PDFDocument, shapes: Shape[]) {
  for (const { d, fill, stroke, strokeWidth = 0 } of shapes) {
    pdf.path(d).lineWidth(strokeWidth);
    if (fill && stroke) pdf.fillAndStroke(fill, stroke);
    else if (fill) pdf.fill(fill);
    else pdf.stroke(stroke);
  }
}

function drawPictogram(pdf: PDFKit.PDFDocument, pictogram: Pictogram, x: number, y: number) {
  const { shapes, inset = [], figure } = pictogram;
  pdf
    .save()
    .translate(x, y)
    .scale(PICTURE_SIZE / PICTOGRAM_GRID)
    .lineCap('round')
    .lineJoin('round');
  drawShapes(pdf, shapes);
  if (figure) {
    pdf.font('bold').fontSize(figure.size).fillColor(figure.fill);
    const left = (PICTOGRAM_GRID - pdf.widthOfString(figure.text)) / 2;
    pdf.text(figure.text, left, figure.y, { lineBreak: false, baseline: 'alphabetic' });
  }
  drawShapes(pdf.translate(INSET.x, INSET.y).scale(INSET.scale), inset);
  pdf.restore();
}

function writerFor({ locale, rules: texts }: Labels): RuleWriter {
  const textAt = (key: string) =>
    key
      .split('.')
      .reduce<unknown>((node, name) => Reflect.get(node as object, name), texts) as string;
  return {
    locale,
    say: (key, values = {}) => fill(textAt(key), values),
    speed: (kmh) => `${figureText(locale, kmh)}\u00a0km/h`,
  };
}

/** A condition's rules for a table's cell, each pictogram beside its wording. */
export function ruleLines(condition: Ruled, labels: Labels): PicturedLine[] {
  const writer = writerFor(labels);
  const line = (pictogram: Pictogram, text: string): PicturedLine => ({
    text,
    draw: (pdf, x, y) => drawPictogram(pdf, pictogram, x, y),
  });
  const lines = rulesOf(condition).map((rule) =>
    line(pictogramOf(rule, labels.locale), ruleText(rule, writer)),
  );
  return lines.length > 0 ? lines : [line(WORDS_PICTOGRAM, labels.rules.none)];
}
