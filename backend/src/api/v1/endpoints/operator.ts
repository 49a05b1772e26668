import {
  companyChangeSchema,
  companySchema,
  createdCompanySchema,
  issuedAccountSchema,
  newCompanySchema,
  systemInfoSchema,
  userSchema,
} from '@otn/domain';
import * as z from 'zod';
import {
  changeCompany,
  createCompanyWithDispatcher,
  listCompanies,
} from '../../../services/company.service';
import { systemInfo } from '../../../services/system.service';
import { listDispatchers, resetDispatcherPassword } from '../../../services/user.service';
import { idParams, type Endpoints } from '../../endpoints';

export const operatorEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'operator' } as const;

  api.get(
    '/operator/companies',
    { config, schema: { response: { 200: companySchema.array() } } },
    () => listCompanies(context),
  );

  api.post(
    '/operator/companies',
    { config, schema: { body: newCompanySchema, response: { 200: createdCompanySchema } } },
    ({ caller, body }) => createCompanyWithDispatcher(context, caller, body),
  );

  api.put(
    '/operator/companies/:id',
    {
      config,
      schema: { params: idParams, body: companyChangeSchema, response: { 200: companySchema } },
    },
    ({ caller, params, body }) => changeCompany(context, caller, params.id, body),
  );

  api.get(
    '/operator/companies/:id/dispatchers',
    { config, schema: { params: idParams, response: { 200: userSchema.array() } } },
    ({ params }) => listDispatchers(context, params.id),
  );

  api.post(
    '/operator/companies/:id/dispatchers/:userId/reset-password',
    {
      config,
      schema: {
        params: idParams.extend({ userId: z.string() }),
        response: { 200: issuedAccountSchema },
      },
    },
    ({ caller, params }) => resetDispatcherPassword(context, caller, params.id, params.userId),
  );

  api.get('/operator/system', { config, schema: { response: { 200: systemInfoSchema } } }, () =>
    systemInfo(context),
  );
};
