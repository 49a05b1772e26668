import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { logged } from '@/lib/log';
import { askToAllow, isAllowed } from './permission';
import { askToNotify } from './watchdog';

/** `off`: allowed, but the device's location is switched off. */
export type LocationAccess = 'denied' | 'off' | 'whileUsing' | 'always';

export const allowsGuidance = (access: LocationAccess) =>
  access === 'whileUsing' || access === 'always';

/** A browser gives a page no position once the screen is locked. */
export const CAN_GUIDE_LOCKED = Platform.OS !== 'web';

export async function checkLocationAccess(): Promise<LocationAccess> {
  if (!(await isAllowed())) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (!CAN_GUIDE_LOCKED) return 'whileUsing';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

/** Asks for "while using", which all guidance needs. */
export async function askLocationAccess(): Promise<LocationAccess> {
  if (await askToAllow()) await askToNotify().catch(logged('ask to show notices'));
  return checkLocationAccess();
}
