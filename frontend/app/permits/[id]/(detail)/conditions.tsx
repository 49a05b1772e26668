export { ConditionsScreen as default } from '@/features/permit-detail/screens/ConditionsScreen';
