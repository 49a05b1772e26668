export { NavigateScreen as default } from '@/features/navigation/screens/NavigateScreen';
