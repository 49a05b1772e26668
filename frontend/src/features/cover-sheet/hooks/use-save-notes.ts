import type { Permit } from '@otn/domain';
import { useMutation } from '@tanstack/react-query';
import { saveNotes } from '@/data/permits';

export const useSaveNotes = (permit: Permit, onSaved: (notes: string) => void) =>
  useMutation({
    mutationFn: (notes: string) => saveNotes(permit.id, notes, permit.notes),
    onSuccess: (_, notes) => onSaved(notes),
  });
