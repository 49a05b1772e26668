export { DriveScreen as default } from '@/features/drive/screens/DriveScreen';
