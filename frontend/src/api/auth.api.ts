import type { Credentials, SignIn, Subscription, User } from '@otn/domain';
import { api, openApi } from './client';

export const postLogin = async (credentials: Credentials) =>
  (await openApi.post<SignIn>('/auth/login', credentials)).data;

export const postLogout = (refreshToken: string) => openApi.post('/auth/logout', { refreshToken });

/** @param accessToken for a session that is not stored yet */
export async function getSubscription(accessToken?: string) {
  const path = '/company/subscription';
  const response = accessToken
    ? await openApi.get<Subscription>(path, { headers: { Authorization: `Bearer ${accessToken}` } })
    : await api.get<Subscription>(path);
  return response.data;
}

export const getMe = async () => (await api.get<User>('/me')).data;
export const patchLanguage = (language: string) => api.patch('/me', { language });
