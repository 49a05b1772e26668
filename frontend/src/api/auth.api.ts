import { signInSchema, subscriptionSchema, tokensSchema, type Credentials } from '@otn/domain';
import { bodyOf } from './answers';
import { api, openApi } from './client';

export const postLogin = async (credentials: Credentials) =>
  bodyOf(signInSchema, await openApi.post('/auth/login', credentials));

export const postLogout = (refreshToken: string) => openApi.post('/auth/logout', { refreshToken });

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export const postPassword = async (change: PasswordChange) =>
  bodyOf(tokensSchema, await api.post('/me/password', change));

/** @param accessToken for a session that is not stored yet */
export async function getSubscription(accessToken?: string) {
  const path = '/company/subscription';
  const response = accessToken
    ? await openApi.get(path, { headers: { Authorization: `Bearer ${accessToken}` } })
    : await api.get(path);
  return bodyOf(subscriptionSchema, response);
}

export const patchLanguage = (language: string) => api.patch('/me', { language });
