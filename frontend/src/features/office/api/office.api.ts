import {
  companySchema,
  createdCompanySchema,
  issuedAccountSchema,
  numberedRouteSchema,
  permitSchema,
  userSchema,
  type Company,
  type NewUser,
} from '@otn/domain';
import * as z from 'zod';
import { assertTaken, bodyOf } from '@/api/answers';
import { api } from '@/api/client';
import type { PermitProgress } from '@/api/reading';
import { transfer } from '@/api/transfer';
import { uploadPermitPdf } from '@/features/documents/api/upload.api';
import { saveCopy } from '@/features/documents/services/hand-over';

/** A report of thousands of conditions is typeset before its first byte is sent. */
const TYPESETTING_MS = 60_000;

const post = async <Body>(schema: z.ZodType<Body>, path: string, body?: object) =>
  bodyOf(schema, await api.post(path, body));
const remove = async (path: string) => assertTaken(await api.delete(path));

export const createPermit = () => post(permitSchema, '/permits');
export const duplicatePermit = (id: string) => post(permitSchema, `/permits/${id}/duplicate`);
export const withdrawPermit = (id: string) => post(permitSchema, `/permits/${id}/withdraw`);
export const archivePermit = async (id: string, archived: boolean) =>
  bodyOf(permitSchema, await api.put(`/permits/${id}/archived`, { archived }));
export const deletePermit = (id: string) => remove(`/permits/${id}`);

export async function fetchRevision(id: string, revision: number, part: string) {
  const url = `/permits/${id}/revisions/${revision}`;
  return bodyOf(numberedRouteSchema, await transfer({ url, params: { part } }));
}

export async function createPermitFrom(file: File, onProgress: (progress: PermitProgress) => void) {
  const uri = URL.createObjectURL(file);
  try {
    return await uploadPermitPdf(
      { uri, fileName: file.name, mimeType: 'application/pdf' },
      onProgress,
    );
  } finally {
    URL.revokeObjectURL(uri);
  }
}

export const revokeCode = (id: string, code: string) =>
  remove(`/permits/${id}/sharing/codes/${code}`);
export const revokeHolder = (id: string, userId: string) =>
  remove(`/permits/${id}/sharing/holders/${userId}`);

export const setDispatchPhone = async (dispatchPhone: string | null) =>
  bodyOf(companySchema, await api.patch('/company', { dispatchPhone }));

export const createUser = (user: NewUser) => post(issuedAccountSchema, '/company/users', user);
export const changeUser = async (id: string, user: NewUser) =>
  bodyOf(userSchema, await api.patch(`/company/users/${id}`, user));
export const removeUser = (id: string) => remove(`/company/users/${id}`);
export const resetPassword = (id: string) =>
  post(issuedAccountSchema, `/company/users/${id}/reset-password`);

export const closeTrip = async (id: string) =>
  assertTaken(await api.post(`/trips/${encodeURIComponent(id)}/close`));

type CompanyChange = Pick<Company, 'name' | 'subscriptionEnd' | 'storageGb'>;
export const createCompany = (company: CompanyChange & { dispatcherEmail: string }) =>
  post(createdCompanySchema, '/operator/companies', company);
export const changeCompany = async (id: string, change: CompanyChange) =>
  bodyOf(companySchema, await api.put(`/operator/companies/${id}`, change));

export const resetDispatcherPassword = (companyId: string, id: string) =>
  post(issuedAccountSchema, `/operator/companies/${companyId}/dispatchers/${id}/reset-password`);

export async function download(url: string, params: object, fileName: string) {
  const answer = await transfer({
    url,
    params,
    responseType: 'blob',
    silenceMs: TYPESETTING_MS,
  });
  const blob = bodyOf(z.instanceof(Blob), answer);
  const uri = URL.createObjectURL(blob);
  await saveCopy({ uri, fileName, mimeType: blob.type });
  // The browser reads the file some time after the click.
  setTimeout(() => URL.revokeObjectURL(uri), TYPESETTING_MS);
}
