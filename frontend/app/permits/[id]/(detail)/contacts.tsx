export { ContactsScreen as default } from '@/features/contacts/screens/ContactsScreen';
