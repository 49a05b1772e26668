import type { ComponentProps } from 'react';
import { ConfirmDialog } from '@/components/ui';
import { useChange } from '../hooks/use-office-data';
import { ErrorNotice } from './Loaded';

interface ChangeDialogProps<Result> extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'onConfirm'
> {
  change: () => Promise<Result>;
  /** By default the dialog closes. */
  onDone?: (result: Result) => void;
}

/** Asks before a change that cannot be undone, and stays open if it fails. */
export function ChangeDialog<Result>({ change, onDone, ...dialog }: ChangeDialogProps<Result>) {
  const { mutate, isPending, error } = useChange(change, onDone ?? dialog.onClose);
  return (
    <ConfirmDialog destructive {...dialog} onConfirm={mutate} busy={isPending}>
      {dialog.children}
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
