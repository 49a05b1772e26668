export { ScanScreen as default } from '@/features/sharing/screens/ScanScreen';
