import {
  companyChangeSchema,
  companySchema,
  createdCompanySchema,
  newCompanySchema,
  systemInfoSchema,
} from '@otn/domain';
import {
  changeCompany,
  createCompanyWithDispatcher,
  listCompanies,
} from '../../../services/company.service';
import { systemInfo } from '../../../services/system.service';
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

  api.get('/operator/system', { config, schema: { response: { 200: systemInfoSchema } } }, () =>
    systemInfo(context),
  );
};
