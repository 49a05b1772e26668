export { PermitPage as default } from '@/features/office/pages';
