import {
  companySchema,
  issuedAccountSchema,
  newUserSchema,
  subscriptionSchema,
  typedPhoneSchema,
  userSchema,
} from '@otn/domain';
import * as z from 'zod';
import { getCompany } from '../../../services/company.service';
import { setDispatchPhone } from '../../../services/dispatch-phone.service';
import {
  changeUser,
  createUser,
  listUsers,
  removeUser,
  resetColleaguePassword,
} from '../../../services/user.service';
import { idParams, type Endpoints } from '../../endpoints';

export const companyEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'dispatcher' } as const;

  api.get(
    '/company/subscription',
    { config: { access: 'signedIn' }, schema: { response: { 200: subscriptionSchema } } },
    ({ caller }) => caller.subscription,
  );

  api.get(
    '/company',
    { config: { access: 'employee' }, schema: { response: { 200: companySchema } } },
    ({ caller }) => getCompany(context, caller.companyId!),
  );

  api.patch(
    '/company',
    {
      config,
      schema: {
        body: z.object({ dispatchPhone: typedPhoneSchema.nullable() }),
        response: { 200: companySchema },
      },
    },
    ({ caller, body }) => setDispatchPhone(context, caller, body.dispatchPhone),
  );

  api.get(
    '/company/users',
    { config, schema: { response: { 200: userSchema.array() } } },
    ({ caller }) => listUsers(context, caller),
  );

  api.post(
    '/company/users',
    { config, schema: { body: newUserSchema, response: { 200: issuedAccountSchema } } },
    ({ caller, body }) => createUser(context, caller, { ...body, companyId: caller.companyId }),
  );

  api.patch(
    '/company/users/:id',
    {
      config,
      schema: { params: idParams, body: newUserSchema.partial(), response: { 200: userSchema } },
    },
    ({ caller, params, body }) => changeUser(context, caller, params.id, body),
  );

  api.delete(
    '/company/users/:id',
    { config, schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await removeUser(context, caller, params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/company/users/:id/reset-password',
    { config, schema: { params: idParams, response: { 200: issuedAccountSchema } } },
    ({ caller, params }) => resetColleaguePassword(context, caller, params.id),
  );
};
