import type * as PdfJs from 'pdfjs-dist';
import type * as PdfJsViewer from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { PdfPlace, PdfPosition, PdfViewProps } from '../components/PdfView.types';

const VENDOR = '/vendor/';
const ZOOM = { step: 1.4, min: 1, max: 5 };

/** In a layer, so that pdf.js's rules for the whole page give way to the app's. */
const STYLES = `
  @import url('${VENDOR}pdf_viewer.css') layer(pdf);
  @layer pdf {
    :root { color-scheme: normal; }
    .pdfViewer .page.loadingIcon::after { background: none; }
  }`;

let failures = 0;

/** A browser remembers that a module failed to load, so each new try needs a new address. */
const vendorUrl = (file: string) => `${VENDOR}${file}${failures > 0 ? `?try=${failures}` : ''}`;

// pdf.js is served as it is published, so it adds nothing to the app's bundles.
const importVendor = <Module>(file: string): Promise<Module> =>
  import(/* @metro-ignore */ vendorUrl(file));

async function importPdfJs() {
  const style = Object.assign(document.createElement('style'), { textContent: STYLES });
  const styled = new Promise((resolve, reject) => {
    style.onload = resolve;
    style.onerror = reject;
  });
  document.head.append(style);
  const [core] = await Promise.all([importVendor<typeof PdfJs>('pdf.mjs'), styled]);
  core.GlobalWorkerOptions.workerSrc = vendorUrl('pdf.worker.mjs');
  // The viewer finds the core on `globalThis`, so it has to come second.
  const parts = await importVendor<typeof PdfJsViewer>('pdf_viewer.mjs');
  const worker = new core.PDFWorker();
  await worker.promise;
  return { core, parts, worker };
}

let library: ReturnType<typeof importPdfJs> | undefined;

const loadPdfJs = () =>
  (library ??= importPdfJs().catch((error: unknown) => {
    library = undefined;
    failures++;
    throw error;
  }));

interface Options extends Required<Pick<PdfViewProps, 'uri' | 'onLoad' | 'onTextLayer'>> {
  /** Absolutely positioned and scrolling, around one empty `div.pdfViewer`. */
  container: HTMLDivElement;
  signal: AbortSignal;
  onPosition: (position: PdfPosition) => void;
}

export type PdfViewer = Awaited<ReturnType<typeof showPdf>>;

/** Shows a PDF at the container's width until `signal` aborts. Only pages in view are drawn. */
export async function showPdf({ container, uri, signal, ...listeners }: Options) {
  const { core, parts, worker } = await loadPdfJs();
  signal.throwIfAborted();
  const task = core.getDocument({
    url: uri,
    worker,
    wasmUrl: `${VENDOR}pdf-wasm/`,
    standardFontDataUrl: `${VENDOR}pdf-fonts/`,
    isEvalSupported: false,
  });
  signal.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  signal.throwIfAborted();

  const eventBus = new parts.EventBus();
  const options = {
    container,
    eventBus,
    abortSignal: signal,
    removePageBorders: true,
    // Stamps and filled-in forms are drawn, but a permit cannot be typed into.
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
    imageResourcesPath: `${VENDOR}pdf-images/`,
    enableAutoLinking: false,
  };
  const viewer = new parts.PDFViewer(options);
  let zoom = ZOOM.min;
  const fit = () => {
    if (container.clientWidth === 0) return;
    viewer.currentScaleValue = 'page-width';
    if (zoom > ZOOM.min) viewer.currentScale *= zoom;
    viewer.update();
  };
  const report = () =>
    listeners.onPosition({ page: viewer.currentPageNumber, pageCount: pdf.numPages });

  eventBus.on('pagechanging', report);
  eventBus.on('textlayerrendered', ({ pageNumber }: { pageNumber: number }) =>
    listeners.onTextLayer(pageNumber, viewer.getPageView(pageNumber - 1).textLayer.div),
  );
  await new Promise((resolve, reject) => {
    eventBus.on('pagesinit', resolve);
    viewer.setDocument(pdf);
    viewer.pagesPromise.catch(reject);
  });
  signal.throwIfAborted();

  const resizes = new ResizeObserver(fit);
  resizes.observe(container);
  signal.addEventListener('abort', () => {
    resizes.disconnect();
    // @ts-expect-error: null is how the viewer is emptied, though its types leave that out.
    viewer.setDocument(null);
  });
  report();
  listeners.onLoad(pdf);

  return {
    goTo({ number, y }: PdfPlace) {
      fit();
      viewer.currentPageNumber = Math.min(number, pdf.numPages);
      if (y === undefined) return;
      const { div } = viewer.getPageView(viewer.currentPageNumber - 1);
      container.scrollTop = div.offsetTop + y * div.clientHeight - container.clientHeight / 3;
    },
    zoomBy(steps: number) {
      zoom = Math.min(ZOOM.max, Math.max(ZOOM.min, zoom * ZOOM.step ** steps));
      fit();
    },
  };
}
