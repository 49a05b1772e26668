import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { makeStyles, useLayout } from '@/theme';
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

const ROOMY_FROM_PX = 380;

/** A centred dialog, open for as long as it is mounted. */
export function Dialog({ title, text, onClose, actions, wide, children }: DialogProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { width, isShort } = useLayout();
  const sides = width < ROOMY_FROM_PX || isShort ? styles.cramped : styles.roomy;
  const [contentPx, setContentPx] = useState(0);
  const [roomPx, setRoomPx] = useState(0);
  const scrolls = contentPx > roomPx + 1 && roomPx > 0;
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, wide && styles.wide]}>
          <ScrollView
            tabIndex={scrolls ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, sides]}
            onLayout={({ nativeEvent }) => setRoomPx(nativeEvent.layout.height)}
            onContentSizeChange={(_, heightPx) => setContentPx(heightPx)}
          >
            <Text variant="heading" centred>
              {title}
            </Text>
            {text ? (
              <Text tone="neutral" centred>
                {text}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <View style={[styles.actions, sides, scrolls && styles.overContent]}>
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
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
    overflow: 'hidden',
  },
  wide: { maxWidth: 860 },
  roomy: { padding: space.xl },
  cramped: { padding: space.lg },
  content: { gap: space.lg, paddingBottom: space.sm },
  actions: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.card },
  overContent: { borderColor: colors.outline },
  choice: { flexGrow: 1, minWidth: 120 },
}));
