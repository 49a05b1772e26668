export { CoverSheetScreen as default } from '@/features/cover-sheet/screens/CoverSheetScreen';
