import { type Draft, findPassages, lettersOf, type PermitDetails } from '@otn/domain';
import { furnitureSpans, layOut } from '@otn/domain/pages';
import { useQuery } from '@tanstack/react-query';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useMemo, useState } from 'react';
import { openDocument } from '@/data/permits';
import { logged } from '@/lib/log';
import type { PdfPlace } from '@/features/documents/components/PdfView.types';
import { guessLanguage } from '../services/language';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** `getTextContent` fails in WebKit, whose streams are not async-iterable. */
async function readText(page: PDFPageProxy) {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  const items: TextContent['items'] = [];
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    items.push(...part.value.items);
  }
  return { items: items.filter((item) => 'str' in item), viewport: page.getViewport({ scale: 1 }) };
}

async function readPages(pdf: PDFDocumentProxy) {
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await readText(await pdf.getPage(number)));
  }
  const texts = pages.map(({ items }) =>
    items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : ' ')).join(''),
  );
  const lines = layOut(pages);
  return {
    letters: texts.map(lettersOf),
    lines,
    furniture: furnitureSpans(texts, lines),
    language: guessLanguage(texts.join(' ')),
  };
}

/** The draft's PDF, its text once the viewer has it, and where the conditions stand in it. */
export function usePermitPdf(
  { documents }: PermitDetails,
  { permitDocumentId, conditions }: Draft,
) {
  const document = documents.find((each) => each.id === permitDocumentId);
  const file = useQuery({
    queryKey: ['permit-pdf', document?.id],
    queryFn: () => openDocument(document!),
    enabled: !!document,
    staleTime: 'static',
    gcTime: 0,
  });
  const [read, setRead] = useState<Awaited<ReturnType<typeof readPages>> & { uri?: string }>();
  const [page, setPage] = useState<PdfPlace>();
  const text = read?.uri === file.data ? read : undefined;
  return {
    document,
    file,
    // Pages that cannot be read for text are still shown, and conditions are then typed.
    onLoad: (pdf: PDFDocumentProxy) =>
      void readPages(pdf).then(
        (pages) => setRead({ ...pages, uri: file.data }),
        logged('read the text of a PDF'),
      ),
    letters: text?.letters,
    lines: text?.lines ?? [],
    /** For a new condition whose own words are too few to tell. */
    language: conditions.at(-1)?.language ?? text?.language ?? 'de',
    passages: useMemo(
      () => text && findPassages(text.letters, conditions, text.furniture),
      [text, conditions],
    ),
    page,
    showPage: (number: number, y?: number) => setPage({ number, y }),
  };
}
