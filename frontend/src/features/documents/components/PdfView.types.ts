import type { PDFDocumentProxy } from 'pdfjs-dist';

export interface PdfPlace {
  /** From 1. */
  number: number;
  /** How far down the page, from 0 to 1. */
  y?: number;
}

export interface PdfViewProps {
  uri: string;
  /** Web only. Scrolls there whenever a new object is passed. */
  page?: PdfPlace;
  /** Web only. */
  onLoad?: (pdf: PDFDocumentProxy) => void;
  /** Web only. Called whenever a page that came into view has got its selectable text. */
  onTextLayer?: (pageNumber: number, layer: HTMLElement) => void;
}

export interface PdfPosition {
  page: number;
  pageCount: number;
}
