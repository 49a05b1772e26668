export { NavigationScreen as default } from '@/features/navigation/screens/NavigationScreen';
export { ScreenBoundary as ErrorBoundary } from '@/providers/ErrorBoundary';
