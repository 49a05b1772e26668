export { DriveScreen as default } from '@/features/drive/screens/DriveScreen';
export { ScreenBoundary as ErrorBoundary } from '@/providers/ErrorBoundary';
