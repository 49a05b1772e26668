import type { ApprovedRoute, Company, IssuedAccount, NewUser, Permit, User } from '@otn/domain';
import { api } from '@/api/client';
import type { PermitProgress } from '@/api/reading';
import { transfer } from '@/api/transfer';
import { uploadPermitPdf } from '@/features/documents/api/upload.api';
import { saveCopy } from '@/features/documents/services/hand-over';

/** A report of thousands of conditions is typeset before its first byte is sent. */
const TYPESETTING_MS = 60_000;

const post = async <Answer>(path: string, body?: object) =>
  (await api.post<Answer>(path, body)).data;

export const createPermit = () => post<Permit>('/permits');
export const duplicatePermit = (id: string) => post<Permit>(`/permits/${id}/duplicate`);
export const withdrawPermit = (id: string) => post<Permit>(`/permits/${id}/withdraw`);
export const archivePermit = (id: string, archived: boolean) =>
  api.put(`/permits/${id}/archived`, { archived });
export const deletePermit = (id: string) => api.delete(`/permits/${id}`);

export const fetchRevision = (id: string, revision: number, part: string) =>
  transfer<ApprovedRoute>({ url: `/permits/${id}/revisions/${revision}`, params: { part } });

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
  api.delete(`/permits/${id}/sharing/codes/${code}`);
export const revokeHolder = (id: string, userId: string) =>
  api.delete(`/permits/${id}/sharing/holders/${userId}`);

export const setDispatchPhone = async (dispatchPhone: string | null) =>
  (await api.patch<Company>('/company', { dispatchPhone })).data;

export const createUser = (user: NewUser) => post<IssuedAccount>('/company/users', user);
export const changeUser = (id: string, user: NewUser) =>
  api.patch<User>(`/company/users/${id}`, user);
export const removeUser = (id: string) => api.delete(`/company/users/${id}`);
export const resetPassword = (id: string) =>
  post<IssuedAccount>(`/company/users/${id}/reset-password`);

export const closeTrip = (id: string) => api.post(`/trips/${encodeURIComponent(id)}/close`);

type CompanyChange = Pick<Company, 'name' | 'subscriptionEnd' | 'storageGb'>;
export const createCompany = (company: CompanyChange & { dispatcherEmail: string }) =>
  post<{ account: IssuedAccount }>('/operator/companies', company);
export const changeCompany = (id: string, change: CompanyChange) =>
  api.put(`/operator/companies/${id}`, change);

export const resetDispatcherPassword = (companyId: string, id: string) =>
  post<IssuedAccount>(`/operator/companies/${companyId}/dispatchers/${id}/reset-password`);

export async function download(url: string, params: object, fileName: string) {
  const blob = await transfer<Blob>({
    url,
    params,
    responseType: 'blob',
    silenceMs: TYPESETTING_MS,
  });
  const uri = URL.createObjectURL(blob);
  await saveCopy({ uri, fileName, mimeType: blob.type });
  // The browser reads the file some time after the click.
  setTimeout(() => URL.revokeObjectURL(uri), TYPESETTING_MS);
}
