import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema, signUpSchema } from '@smart-trainer/core/account/auth';
import { PASSWORD_LENGTH } from '@smart-trainer/core/account/limits';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import { describeError } from '@/services/api';
import { signIn, signUp } from '@/services/session';

interface CredentialsFormProps {
  mode: 'signIn' | 'signUp';
}

export default function CredentialsForm({ mode }: CredentialsFormProps) {
  const { t } = useTranslation();
  const isNew = mode === 'signUp';
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: standardSchemaResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const send = handleSubmit((credentials) =>
    (isNew ? signUp : signIn)(credentials).catch((error: unknown) =>
      setError('root', { message: describeError(error) }),
    ),
  );
  const submit = () => !formState.isSubmitting && send();
  const failure = formState.errors.root?.message;

  return (
    <Card>
      <FormField
        control={control}
        name="email"
        testID="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        invalidMessage={t('auth.emailInvalid')}
        icon={Mail}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        testID="password"
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint', PASSWORD_LENGTH) : undefined}
        invalidMessage={
          isNew ? t('auth.passwordLength', PASSWORD_LENGTH) : t('auth.passwordMissing')
        }
        icon={Lock}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button
        testID={isNew ? 'sign-up' : 'sign-in'}
        label={t(`auth.${mode}.action`)}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
