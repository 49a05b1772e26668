import { useState } from 'react';
import Pdf from 'react-native-pdf';
import { PdfFrame } from './PdfFrame';
import type { PdfPosition, PdfViewProps } from './PdfView.types';
import { Unreadable } from './Unreadable';

export function PdfView({ uri }: PdfViewProps) {
  const [position, setPosition] = useState<PdfPosition>();
  const [failedUri, setFailedUri] = useState<string>();

  if (failedUri === uri) return <Unreadable onRetry={() => setFailedUri(undefined)} />;
  return (
    <PdfFrame position={position}>
      <Pdf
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
