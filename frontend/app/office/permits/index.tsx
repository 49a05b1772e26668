export { PermitsPage as default } from '@/features/office/pages';
