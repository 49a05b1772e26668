import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { DiscardDialog } from './DiscardDialog';
import { useLeaveWarning } from './use-leave-warning';

interface FormDialogProps {
  title: string;
  text?: string;
  isUnsaved: boolean;
  disabled?: boolean;
  busy?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form with Save and Cancel, which asks before it drops what was typed. */
export function FormDialog({ isUnsaved, onSave, onClose, children, ...dialog }: FormDialogProps) {
  const { t } = useTranslation('common');
  const [isAsking, setAsking] = useState(false);
  useLeaveWarning(isUnsaved);
  return (
    <ConfirmDialog
      {...dialog}
      confirmLabel={t('save')}
      onConfirm={onSave}
      onClose={isUnsaved ? () => setAsking(true) : onClose}
    >
      {children}
      {/* Inside this dialog, because iOS shows a second one only on top of the first. */}
      {isAsking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </ConfirmDialog>
  );
}
