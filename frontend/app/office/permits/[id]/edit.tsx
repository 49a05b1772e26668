export { EditorPage as default } from '@/features/office/pages';
