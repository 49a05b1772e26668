import type { Tokens } from '@otn/domain';
import { tokenStore } from './token-store';

export async function readTokens(): Promise<Tokens | null> {
  return JSON.parse((await tokenStore.read()) ?? 'null') as Tokens | null;
}

export const saveTokens = ({ accessToken, refreshToken }: Tokens) =>
  tokenStore.write(JSON.stringify({ accessToken, refreshToken }));

export const clearTokens = tokenStore.clear;
