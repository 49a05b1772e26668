import { useEffect, useRef, useState } from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { PdfFrame } from './PdfFrame';
import type { PdfPosition, PdfViewProps } from './PdfView.types';
import { Unreadable } from './Unreadable';

export function PdfView({ uri, page }: PdfViewProps) {
  const pdf = useRef<PdfRef>(null);
  const [position, setPosition] = useState<PdfPosition>();
  const [failedUri, setFailedUri] = useState<string>();

  useEffect(() => {
    if (page) pdf.current?.setPage(page.number);
  }, [page]);

  if (failedUri === uri) return <Unreadable />;
  return (
    <PdfFrame position={position}>
      <Pdf
        ref={pdf}
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => setPosition({ page: 1, pageCount })}
        onPageChanged={(number, pageCount) => setPosition({ page: number, pageCount })}
        onError={() => setFailedUri(uri)}
        style={{ flex: 1, backgroundColor: 'transparent' }}
      />
    </PdfFrame>
  );
}

const FIT_WIDTH = 0;
