export { TripPage as default } from '@/features/office/pages';
