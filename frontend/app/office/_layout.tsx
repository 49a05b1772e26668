export { OfficeLayout as default } from '@/features/office/pages';
