import { useTheme } from '@/theme';
import { mapPalettes, type MapColors } from '@/theme/map-palette';

export const useMapColors = (): MapColors => mapPalettes[useTheme().scheme];
