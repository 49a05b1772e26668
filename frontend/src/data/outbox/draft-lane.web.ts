export { sendDrafts } from './draft-sender.service';
