export { UploadPermitScreen as default } from '@/features/documents/screens/UploadPermitScreen';
