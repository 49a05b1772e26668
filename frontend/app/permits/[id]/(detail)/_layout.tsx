export { PermitTabs as default } from '@/features/permit-detail/screens/PermitTabs';
