import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loading } from '@/components/ui';
import { showPdf, type PdfViewer } from '../services/pdf-viewer';
import { PdfFrame } from './PdfFrame';
import type { PdfPosition, PdfViewProps } from './PdfView.types';
import { Unreadable } from './Unreadable';

export function PdfView(props: PdfViewProps) {
  const [tries, setTries] = useState(0);
  return <Pages key={`${tries} ${props.uri}`} {...props} onRetry={() => setTries(tries + 1)} />;
}

function Pages({
  uri,
  page,
  onLoad,
  onTextLayer,
  onRetry,
}: PdfViewProps & { onRetry: () => void }) {
  const { t } = useTranslation('documents');
  const container = useRef<HTMLDivElement>(null);
  const [viewer, setViewer] = useState<PdfViewer>();
  const [position, setPosition] = useState<PdfPosition>();
  const [hasFailed, setFailed] = useState(false);
  // New callbacks must not load the PDF again.
  const listeners = useRef({ onLoad, onTextLayer });
  useEffect(() => {
    listeners.current = { onLoad, onTextLayer };
  });

  useEffect(() => {
    const leaving = new AbortController();
    showPdf({
      uri,
      container: container.current!,
      signal: leaving.signal,
      onPosition: setPosition,
      onLoad: (pdf) => listeners.current.onLoad?.(pdf),
      onTextLayer: (pageNumber, layer) => listeners.current.onTextLayer?.(pageNumber, layer),
    }).then(setViewer, () => setFailed(!leaving.signal.aborted));
    return () => leaving.abort();
  }, [uri]);

  useEffect(() => {
    if (page) viewer?.goTo(page);
  }, [viewer, page]);

  if (hasFailed) return <Unreadable onRetry={onRetry} />;
  const tools = (
    <>
      <IconButton icon="remove" label={t('viewer.zoomOut')} onPress={() => viewer?.zoomBy(-1)} />
      <IconButton icon="add" label={t('viewer.zoomIn')} onPress={() => viewer?.zoomBy(1)} />
    </>
  );
  return (
    <PdfFrame position={position} tools={tools}>
      {!viewer && <Loading />}
      <div
        ref={container}
        role="document"
        aria-label={t('viewer.pages')}
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflowX: 'auto', overflowY: 'scroll' }}
      >
        <div className="pdfViewer" />
      </div>
    </PdfFrame>
  );
}
