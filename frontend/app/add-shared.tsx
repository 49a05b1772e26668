export { AddSharedScreen as default } from '@/features/sharing/screens/AddSharedScreen';
