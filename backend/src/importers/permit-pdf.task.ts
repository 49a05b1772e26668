import { readPermitPdf } from './permit/read-permit-pdf';
import { asTask } from './refusal';

export default asTask(readPermitPdf);
