export { NavigationScreen as default } from '@/features/navigation/screens/NavigationScreen';
