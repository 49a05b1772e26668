import { useAppDispatch, useAppSelector } from '.';
import { settingsChanged, type Settings } from './slices/settings.slice';

export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const change = (changes: Partial<Settings>) => void dispatch(settingsChanged(changes));
  return [settings, change] as const;
}
