import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export interface PageStyle {
  size?: number;
  /** From baseline to baseline, in type sizes. */
  leading?: number;
  /** Between paragraphs or rows, in points. */
  space?: number;
  landscape?: boolean;
  twoColumns?: boolean;
  /** The text is drawn turned on an upright page, or the page is marked as turned. */
  turned?: 'drawn' | 'marked';
  doubled?: 'lines' | 'letters';
  justified?: boolean;
  watermark?: boolean;
  /** A short page breaks more often. */
  height?: number;
}

export interface TableStyle {
  ruled?: boolean;
  centredHeadings?: boolean;
  centredCells?: boolean;
  repeatsHeadings?: boolean;
  /** Rows run over the end of a page. */
  splitsRows?: boolean;
}

const MARGIN = 50;
const BODY_MARGIN = 75;
const GUTTER = 24;
const PADDING = 4;

/** Sets text line by line, so that a test decides where it wraps and breaks. */
export class Typesetter {
  readonly pdf = new PDFDocument({ autoFirstPage: false, margin: 0 });
  private readonly size: number;
  private readonly pitch: number;
  private readonly pageSize: [number, number];
  private columns = 1;
  private column = 0;
  private y = 0;
  pageCount = 0;

  constructor(
    private readonly style: PageStyle,
    private readonly head: string,
  ) {
    this.size = style.size ?? 10;
    this.pitch = this.size * (style.leading ?? 1.2);
    this.pageSize = style.landscape ? [842, style.height ?? 595] : [595, style.height ?? 842];
    this.newPage();
  }

  get width() {
    return (this.pageSize[0] - 2 * MARGIN - (this.columns - 1) * GUTTER) / this.columns;
  }

  private get left() {
    return MARGIN + this.column * (this.width + GUTTER);
  }

  newPage(columns = this.columns) {
    const { pdf, style } = this;
    const [width, height] = this.pageSize;
    pdf.addPage({ size: style.turned === 'drawn' ? [height, width] : [width, height], margin: 0 });
    if (style.turned === 'drawn') pdf.transform(0, -1, 1, 0, 0, width);
    if (style.turned === 'marked') Object.assign(pdf.page.dictionary.data, { Rotate: 270 });
    if (style.watermark) {
      pdf
        .save()
        .rotate(-40, { origin: [200, 400] })
        .fontSize(60)
        .fillColor('#eee');
      pdf.text('ABSCHRIFT', 100, 400, { lineBreak: false }).restore();
    }
    pdf.fontSize(8).text(this.head, MARGIN, 30, { lineBreak: false });
    pdf.text(`Erfundener Bescheid · Blatt ${++this.pageCount}`, MARGIN, height - 40, {
      lineBreak: false,
    });
    pdf.fontSize(this.size);
    [this.columns, this.column, this.y] = [columns, 0, BODY_MARGIN];
  }

  /** @returns whether it had to break */
  private makeRoom(height: number) {
    if (this.y + height <= this.pageSize[1] - BODY_MARGIN) return false;
    if (++this.column < this.columns) this.y = BODY_MARGIN;
    else this.newPage();
    return true;
  }

  put(text: string, x: number, { y = this.y, bold = false, wordSpacing = 0 } = {}) {
    const doubled = bold && this.style.doubled;
    let left = this.left + x;
    for (const piece of doubled === 'letters' ? text : [text]) {
      for (const offset of doubled ? [0, 0.3] : [0]) {
        const options = wordSpacing
          ? { wordSpacing, width: 2000, height: 2000 }
          : { lineBreak: false };
        this.pdf.text(piece, left + offset, y, options);
      }
      left += this.pdf.widthOfString(piece);
    }
  }

  private wrap(text: string, width: number) {
    const lines = [''];
    for (const word of text.split(/(?<=[ \n]|\p{L}[/-])/u)) {
      if (lines.at(-1) && this.pdf.widthOfString((lines.at(-1) + word).trim()) > width)
        lines.push('');
      lines[lines.length - 1] += word;
      if (word.endsWith('\n')) lines.push('');
    }
    return lines.map((line) => line.trim());
  }

  skip(points = this.style.space ?? 5) {
    this.y += points;
  }

  heading(text: string) {
    this.skip(10);
    this.makeRoom(3 * this.pitch);
    this.paragraph(text, { bold: true });
  }

  /** @param marker hangs to the left of the text, which begins at `indent` */
  paragraph(
    text: string,
    { marker = '', indent = 0, bold = false, tight = false, margin = '' } = {},
  ) {
    const width = this.width - indent;
    this.wrap(text, width).forEach((line, index, all) => {
      this.makeRoom(this.pitch);
      if (!index && marker) this.put(marker, 0, { bold: true });
      const spaces = line.split(' ').length - 1;
      const isSpread = this.style.justified && index < all.length - 1 && spaces > 0;
      const wordSpacing = isSpread ? (width - this.pdf.widthOfString(line)) / spaces : 0;
      this.put(line, indent, { bold, wordSpacing });
      if (!index && margin) this.put(margin, this.width - 85);
      this.y += this.pitch;
    });
    if (!tight) this.skip();
  }

  /** @param shares of the width, one for each column */
  table(
    shares: number[],
    headings: string[] | undefined,
    rows: string[][],
    style: TableStyle = {},
  ) {
    const total = shares.reduce((sum, share) => sum + share);
    const widths = shares.map((share) => (share / total) * this.width);
    const lefts = widths.map((_, at) => widths.slice(0, at).reduce((sum, width) => sum + width, 0));
    const row = (texts: string[], isHeading: boolean) => {
      const cells = texts.map((text, at) => this.wrap(text, widths[at]! - 2 * PADDING));
      const count = Math.max(...cells.map((lines) => lines.length));
      for (let from = 0; from < count;) {
        const needed = (style.splitsRows && !isHeading ? 1 : count) * this.pitch;
        if (this.makeRoom(needed) && style.repeatsHeadings && headings && !isHeading)
          row(headings, true);
        const room = Math.floor((this.pageSize[1] - BODY_MARGIN - this.y) / this.pitch + 1e-6);
        const shown = Math.min(count - from, room);
        cells.forEach((lines, at) => {
          const drop = style.centredCells && shown === count ? (count - lines.length) / 2 : 0;
          lines.slice(from, from + shown).forEach((line, index) => {
            const free = widths[at]! - this.pdf.widthOfString(line);
            const x = lefts[at]! + (isHeading && style.centredHeadings ? free / 2 : PADDING);
            if (line)
              this.put(line, x, { y: this.y + (index + drop) * this.pitch, bold: isHeading });
          });
          const height = shown * this.pitch + (this.style.space ?? 5);
          if (style.ruled)
            this.pdf
              .lineWidth(0.5)
              .rect(this.left + lefts[at]!, this.y - 3, widths[at]!, height)
              .stroke();
        });
        this.y += shown * this.pitch;
        from += shown;
      }
      this.skip();
    };
    if (headings) row(headings, true);
    for (const texts of rows) row(texts, false);
    this.skip(6);
  }

  finish() {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
