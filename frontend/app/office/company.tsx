export { CompanyPage as default } from '@/features/office/pages';
