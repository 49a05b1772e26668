import { withPdf } from './permit/open-pdf';

export const read = (bytes: Uint8Array) => withPdf(bytes, async ({ numPages }) => numPages);
