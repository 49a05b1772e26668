export { SummaryScreen as default } from '@/features/trip/screens/SummaryScreen';
