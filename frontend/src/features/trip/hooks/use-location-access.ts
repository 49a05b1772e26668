import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  askLocationAccess,
  checkLocationAccess,
  type LocationAccess,
} from '@/runtime/positions/location-access';

/** Asks at once, and looks again when the user returns from the settings. Null until answered. */
export function useLocationAccess() {
  const [access, setAccess] = useState<LocationAccess | null>(null);
  useEffect(() => {
    let answered = false;
    void askLocationAccess().then((answer) => {
      answered = true;
      setAccess(answer);
    });
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active' && answered) void checkLocationAccess().then(setAccess);
    });
    return () => returns.remove();
  }, []);
  return { access, askAgain: () => void askLocationAccess().then(setAccess) };
}
