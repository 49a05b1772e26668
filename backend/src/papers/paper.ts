import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { plainFont } from './font';

/** Lengths are in points. */
const MARGIN = 48;
const LABEL_WIDTH = 130;
const CELL_PADDING = 5;
const INK = '#111827';
const MUTED = '#475569';
const HAIRLINE = '#CBD5E1';

export const PICTURE_SIZE = 24;

/** Some words with a small square picture before them. */
export interface PicturedLine {
  text: string;
  draw(pdf: PDFKit.PDFDocument, x: number, y: number): void;
}

type Cell = string | PicturedLine[];

interface Column {
  heading: string;
  /** The one column without a width takes what is left. */
  width?: number;
}

/** An A4 document that is written from top to bottom, with a footer on every page. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;

  constructor(
    title: string,
    private readonly footer: (page: number, pages: number) => string,
    layout: 'portrait' | 'landscape' = 'portrait',
  ) {
    const regular = plainFont('400Regular');
    this.pdf = new PDFDocument({
      size: 'A4',
      layout,
      margin: MARGIN,
      bufferPages: true,
      font: regular,
      info: { Title: title },
    });
    this.pdf.registerFont('regular', regular);
    this.pdf.registerFont('bold', plainFont('700Bold'));
  }

  private get width() {
    return this.pdf.page.width - 2 * MARGIN;
  }

  private style(font: 'regular' | 'bold', size: number, colour = INK) {
    return this.pdf.font(font).fontSize(size).fillColor(colour);
  }

  /** Starts a new page unless this one has room. */
  private keep(height: number) {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
  }

  title(kind: string, text: string) {
    this.style('bold', 9, MUTED).text(kind.toUpperCase(), MARGIN);
    this.style('bold', 20).text(text).moveDown(0.4);
  }

  heading(text: string) {
    this.pdf.y += 14;
    this.keep(80);
    this.style('bold', 13).text(text, MARGIN).moveDown(0.4);
  }

  paragraph(text: string) {
    this.style('regular', 10).text(text, MARGIN, undefined, { width: this.width }).moveDown(0.5);
  }

  /** Labels beside their values. Those without a value are left out. */
  facts(facts: [label: string, value: string][]) {
    for (const [label, value] of facts.filter(([, value]) => value)) {
      this.keep(30);
      const { y, page } = this.pdf;
      this.style('regular', 10, MUTED).text(label, MARGIN, y, { width: LABEL_WIDTH - 8 });
      const labelEnd = this.pdf.y;
      this.style('regular', 10).text(value, MARGIN + LABEL_WIDTH, y);
      this.pdf.y = Math.max(this.pdf.y, this.pdf.page === page ? labelEnd : 0) + 4;
    }
  }

  /** A framed square picture, with a hint and large values beside it. */
  panel(picture: Buffer, hint: string, facts: [label: string, value: string][]) {
    const [size, padding] = [112, 16];
    this.pdf.y += 8;
    this.keep(size + 2 * padding);
    const top = this.pdf.y;
    this.pdf.roundedRect(MARGIN, top, this.width, size + 2 * padding, 10).stroke(HAIRLINE);
    this.pdf.image(picture, MARGIN + padding, top + padding, { width: size });
    this.style('regular', 10).text(hint, MARGIN + size + 2 * padding, top + padding);
    for (const [label, value] of facts) {
      this.style('regular', 8, MUTED).moveDown(0.5).text(label);
      this.style('bold', 14).text(value);
    }
    this.pdf.y = top + size + 2 * padding;
  }

  /** The headings are repeated on every page. The widest column may run on over a page's end. */
  table(columns: Column[], rows: Cell[][], whenEmpty: string) {
    if (rows.length === 0) return this.paragraph(whenEmpty);
    const rest = columns.reduce((left, { width = 0 }) => left - width, this.width);
    const widths = columns.map(({ width }) => width ?? rest);
    const headings = columns.map(({ heading }) => heading);
    const heightOf = (cells: Cell[]) =>
      Math.max(...cells.map((cell, index) => this.cellHeight(cell, widths[index]! - CELL_PADDING)));
    const drawHeadings = () => {
      this.style('bold', 8, MUTED);
      this.row(headings, widths, heightOf(headings));
      this.style('regular', 9.5);
    };
    drawHeadings();
    for (const cells of rows) {
      const height = heightOf(cells);
      if (this.pdf.y + height + CELL_PADDING > this.pdf.page.maxY()) {
        this.pdf.addPage();
        drawHeadings();
      }
      this.row(cells, widths, height);
    }
  }

  private cellHeight(cell: Cell, width: number): number {
    if (typeof cell === 'string') return this.pdf.heightOfString(cell, { width });
    const heights = cell.map(({ text }) =>
      this.cellHeight(text, width - PICTURE_SIZE - CELL_PADDING),
    );
    return heights.reduce((sum, height) => sum + Math.max(height, PICTURE_SIZE) + 2, 0);
  }

  private cell(cell: Cell, x: number, top: number, width: number) {
    if (typeof cell === 'string') return void this.pdf.text(cell, x, top, { width });
    const indent = PICTURE_SIZE + CELL_PADDING;
    let y = top;
    for (const line of cell) {
      line.draw(this.pdf, x, y);
      const spare =
        PICTURE_SIZE -
        this.style('regular', 9.5).heightOfString(line.text, { width: width - indent });
      this.cell(line.text, x + indent, y + Math.max(0, spare / 2), width - indent);
      y += this.cellHeight([line], width);
    }
  }

  private row(cells: Cell[], widths: number[], height: number) {
    const { y, page } = this.pdf;
    const placed = cells.map((cell, index) => ({
      cell,
      x: widths.slice(0, index).reduce((sum, width) => sum + width, MARGIN),
      width: widths[index]! - CELL_PADDING,
    }));
    for (const { cell, x, width } of placed.sort((a, b) => a.width - b.width)) {
      this.cell(cell, x, y, width);
    }
    const bottom = (this.pdf.page === page ? y + height : this.pdf.y) + CELL_PADDING;
    this.pdf.moveTo(MARGIN, bottom).lineTo(MARGIN + this.width, bottom);
    this.pdf.lineWidth(0.5).stroke(HAIRLINE);
    this.pdf.y = bottom + CELL_PADDING;
  }

  finish(): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      this.style('regular', 8, MUTED).text(
        this.footer(index + 1, count),
        MARGIN,
        this.pdf.page.height - MARGIN + 14,
        // A height keeps text below the margin from starting a new page.
        { width: this.width, height: 12, ellipsis: true },
      );
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
