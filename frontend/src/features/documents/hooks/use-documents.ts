import type { DocumentMark, PermitDocument } from '@otn/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  addDocument,
  markDocument,
  openDocument,
  removeDocument,
  type PickedFile,
} from '@/data/permits';
import { openInOtherApp, saveCopy } from '../services/hand-over';

/** Where a document's file is on the device. It is fetched first if need be. */
export const useDocumentUri = (document: PermitDocument) =>
  useQuery({
    queryKey: ['document-uri', document.id],
    queryFn: () => openDocument(document),
    staleTime: 'static',
    gcTime: 0,
  });

export const useAddDocument = (
  permitId: string,
  kind: Parameters<typeof addDocument>[1],
  onAdded: () => void,
) =>
  useMutation({
    async mutationFn(pick: () => Promise<PickedFile | null>) {
      const file = await pick();
      if (!file) return;
      await addDocument(permitId, kind, file);
      onAdded();
    },
  });

export const useRemoveDocument = (
  document: PermitDocument,
  typedName: string,
  onSuccess: () => void,
) => useMutation({ mutationFn: () => removeDocument(document, typedName), onSuccess });

export const useMarkDocument = (document: PermitDocument) =>
  useMutation({ mutationFn: (mark: DocumentMark) => markDocument(document, mark) });

export const useSaveCopy = () =>
  useMutation({
    mutationFn: async (document: PermitDocument) =>
      saveCopy({ ...document, uri: await openDocument(document) }),
  });

export const useOpenInOtherApp = () => useMutation({ mutationFn: openInOtherApp });
