export { TripsPage as default } from '@/features/office/pages';
