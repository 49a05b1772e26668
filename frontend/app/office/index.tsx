export { OfficeStart as default } from '@/features/office/pages';
