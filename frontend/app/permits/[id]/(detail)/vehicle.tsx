export { VehicleScreen as default } from '@/features/vehicle/screens/VehicleScreen';
