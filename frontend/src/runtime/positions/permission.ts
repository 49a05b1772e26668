import * as Location from 'expo-location';

/** Whether the app may have positions while it is in use. */
export const isAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

export const askToAllow = async () => (await Location.requestForegroundPermissionsAsync()).granted;
