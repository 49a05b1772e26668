export { transferRecordPdf as default } from './transfer-record';
