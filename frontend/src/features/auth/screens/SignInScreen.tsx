import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@otn/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import icon from '@assets/icon.png';
import { Button, FormField, IconButton, Notice, Screen, Stack, Text } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { makeStyles } from '@/theme';
import { useSignIn } from '../hooks/use-session';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const errorText = useErrorText();
  const [isShown, setShown] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, error, isPending } = useSignIn();
  const submit = handleSubmit((credentials) => mutate(credentials));

  return (
    <Screen narrow>
      <Stack gap="lg" style={styles.form}>
        <Stack gap="sm" style={styles.brand}>
          <Image source={icon} accessibilityLabel={t('common:appName')} style={styles.icon} />
          <Text variant="label">{t('common:appName')}</Text>
          <Text variant="title" centred>
            {t('title')}
          </Text>
          <Text tone="neutral" centred>
            {t('subtitle')}
          </Text>
        </Stack>
        <FormField
          control={control}
          name="email"
          label={t('email')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('password')}
          icon="lock-closed-outline"
          secureTextEntry={!isShown}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
          trailing={
            <IconButton
              tone="neutral"
              icon={isShown ? 'eye-off-outline' : 'eye-outline'}
              label={t(isShown ? 'hide' : 'show')}
              onPress={() => setShown(!isShown)}
            />
          }
        />
        {error && <Notice tone="danger" text={errorText(error)} />}
        <Button label={t('signIn')} busy={isPending} onPress={() => void submit()} />
        <Text variant="small" tone="neutral" centred>
          {t('forgot')}
        </Text>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  form: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  brand: { alignItems: 'center', marginBottom: space.lg },
  icon: { width: 76, height: 76, borderRadius: radius.dialog, marginBottom: space.lg },
}));
