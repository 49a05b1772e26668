export { ToStartScreen as default } from '@/features/navigation/screens/ToStartScreen';
