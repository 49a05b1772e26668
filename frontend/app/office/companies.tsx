export { CompaniesPage as default } from '@/features/office/pages';
