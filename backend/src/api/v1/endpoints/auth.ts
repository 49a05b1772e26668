import {
  credentialsSchema,
  passwordChangeSchema,
  profileChangeSchema,
  signInSchema,
  tokensSchema,
  userSchema,
} from '@otn/domain';
import { changePassword, signIn } from '../../../services/auth.service';
import { endSession, refreshSession } from '../../../services/session.service';
import { setLanguage } from '../../../services/user.service';
import type { Endpoints } from '../../endpoints';

const refreshSchema = tokensSchema.pick({ refreshToken: true });

export const authEndpoints: Endpoints = async (api, { context }) => {
  api.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { body: credentialsSchema, response: { 200: signInSchema } },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: { body: refreshSchema, response: { 200: tokensSchema } },
    },
    ({ body, ip }) => refreshSession(context, body.refreshToken, ip),
  );

  api.post(
    '/auth/logout',
    { config: { access: 'public' }, schema: { body: refreshSchema } },
    async ({ body, ip }, reply) => {
      await endSession(context, body.refreshToken, ip);
      return reply.status(204).send();
    },
  );

  api.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 200: userSchema } } },
    ({ caller }) => userSchema.parse(caller),
  );

  api.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { body: profileChangeSchema, response: { 200: userSchema } },
    },
    ({ caller, body }) => setLanguage(context, caller, body.language),
  );

  api.post(
    '/me/password',
    {
      config: { access: 'signedIn' },
      schema: { body: passwordChangeSchema, response: { 200: tokensSchema } },
    },
    ({ caller, body }) => changePassword(context, caller, body),
  );
};
