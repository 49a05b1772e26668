export { RouteScreen as default } from '@/features/permit-detail/screens/RouteScreen';
