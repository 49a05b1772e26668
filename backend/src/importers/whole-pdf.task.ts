import { withPdf } from './permit/open-pdf';
import { asTask } from './refusal';

export default asTask((bytes: Uint8Array) => withPdf(bytes, async ({ numPages }) => numPages));
