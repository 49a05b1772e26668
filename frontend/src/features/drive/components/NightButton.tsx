import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/store';
import { settingsChanged } from '@/store/slices/settings.slice';
import { useTheme } from '@/theme';
import { MapButton } from './MapButton';

export function NightButton() {
  const { t } = useTranslation('drive');
  const dispatch = useAppDispatch();
  const isNight = useTheme().scheme === 'dark';
  return (
    <MapButton
      icon={isNight ? 'sunny' : 'moon'}
      label={t(isNight ? 'day' : 'night')}
      onPress={() => dispatch(settingsChanged({ appearance: isNight ? 'light' : 'dark' }))}
    />
  );
}
