/** The server that a phone build talks to. The website leaves it empty and uses its own origin. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
export const API_PATH = '/api/v1';
export const API_URL = `${SERVER_URL}${API_PATH}`;
