import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  text?: string;
  onClose: () => void;
  /** The buttons. Without them there is one that closes the dialog. */
  actions?: ReactNode;
  wide?: boolean;
  children?: ReactNode;
}

/** A centred dialog, open for as long as it is mounted. */
export function Dialog({ title, text, onClose, actions, wide, children }: DialogProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, wide && styles.wide]}>
          <Text variant="heading" centred style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {text ? (
              <Text tone="neutral" centred>
                {text}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions ?? <Button variant="secondary" label={t('close')} onPress={onClose} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { confirmLabel, cancelLabel, onConfirm, destructive, disabled, busy, ...dialog } = props;
  const { t } = useTranslation('common');
  const styles = useStyles();
  const actions = (
    <Row wrap>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('cancel')}
        onPress={dialog.onClose}
        style={styles.choice}
      />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onConfirm()}
        disabled={disabled}
        busy={busy}
        style={styles.choice}
      />
    </Row>
  );
  return <Dialog {...dialog} actions={actions} />;
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '92%',
    maxWidth: size.form,
    maxHeight: '88%',
    gap: space.md,
    paddingVertical: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  wide: { maxWidth: 860 },
  title: { flexShrink: 0, paddingHorizontal: space.xl },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.xs },
  actions: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.sm },
  choice: { flexGrow: 1, minWidth: 120 },
}));
