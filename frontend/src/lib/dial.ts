import { openURL } from 'expo-linking';
import { logged } from './log';

/** Opens the dialer, if the device has one. */
export const dial = (phone: string) => openURL(`tel:${phone}`).catch(logged('dial'));
