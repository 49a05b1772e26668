import { SHARE_CODE } from '@otn/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Stack, Text } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme';

interface CodeFieldProps {
  value: string;
  /** With the text as typed or pasted. */
  onChange: (typed: string) => void;
  onSubmit: () => void;
  error?: string;
  disabled: boolean;
}

export function CodeField({ value, onChange, onSubmit, error, disabled }: CodeFieldProps) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { colors } = useTheme();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value, disabled]);

  return (
    <Stack gap="xs">
      <Text variant="smallStrong" aria-hidden>
        {t('code')}
      </Text>
      <OtpInput
        ref={boxes}
        numberOfDigits={SHARE_CODE.digits}
        autoFocus={false}
        disabled={disabled}
        focusColor={colors.accent}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: { ...styles.box, ...(error && styles.wrong) },
          disabledPinCodeContainerStyle: styles.disabled,
          pinCodeTextStyle: styles.digit,
        }}
        textProps={{ 'aria-hidden': true }}
        textInputProps={{
          'aria-label': t('code'),
          // The library would refuse or cut short a pasted "123 456".
          value,
          maxLength: undefined,
          onChangeText: onChange,
          onSubmitEditing: onSubmit,
        }}
      />
      {error && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  boxes: { gap: space.sm },
  box: {
    flex: 1,
    height: size.control,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.dangerText },
  disabled: { backgroundColor: colors.sunken },
  digit: { ...type.title, color: colors.ink },
}));
