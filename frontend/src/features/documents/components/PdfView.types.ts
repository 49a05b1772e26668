import type { PDFDocumentProxy } from 'pdfjs-dist';

export interface PdfViewProps {
  uri: string;
  /** Web only. Scrolls to this page, counted from 1, whenever a new object is passed. */
  page?: { number: number };
  /** Web only. */
  onLoad?: (pdf: PDFDocumentProxy) => void;
  /** Web only. Called whenever a page that came into view has got its selectable text. */
  onTextLayer?: (pageNumber: number, layer: HTMLElement) => void;
}

export interface PdfPosition {
  page: number;
  pageCount: number;
}
