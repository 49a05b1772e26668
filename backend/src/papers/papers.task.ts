import { routeGpx } from './gpx';
import { handoutPdf } from './handout';
import { tripReportCsv, tripReportPdf } from './trip-report';

const WRITERS = { routeGpx, handoutPdf, tripReportPdf, tripReportCsv };

export type PaperOrder = {
  [Kind in keyof typeof WRITERS]: { kind: Kind; content: Parameters<(typeof WRITERS)[Kind]>[0] };
}[keyof typeof WRITERS];

export default async function writePaper({
  kind,
  content,
}: PaperOrder): Promise<Uint8Array | string> {
  return WRITERS[kind](content as never);
}
