import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROFILE_LIMITS } from '@smart-trainer/core/account/limits';
import type { ProfileSettings } from '@smart-trainer/core/account/profile';
import { typedProfileSchema } from '@smart-trainer/core/account/typedProfile';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import { saveProfile } from '@/services/records';
import { withToast } from '@/utils/withToast';
import FocusChoice from './FocusChoice';

interface ProfileFormProps {
  /** Null in Onboarding, which asks only for what is required. */
  profile: ProfileSettings | null;
}

const asText = (profile: ProfileSettings | null) => ({
  ftpWatts: String(profile?.ftpWatts ?? ''),
  focus: profile?.focus ?? 'endurance',
  defaultMinutes: String(profile?.defaultMinutes ?? 60),
  weightKg: String(profile?.weightKg ?? ''),
  maxHr: String(profile?.maxHr ?? ''),
});

export default function ProfileForm({ profile }: ProfileFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: standardSchemaResolver(typedProfileSchema),
    values: asText(profile),
    // A change from another device fills every field but those that are being edited here.
    resetOptions: { keepDirtyValues: true },
  });
  // The form tracks edited fields only once this has been read.
  const { dirtyFields } = formState;
  const isSaved = profile !== null && Object.keys(dirtyFields).length === 0;

  const save = handleSubmit(async (settings) => {
    const message = profile ? t('account.profile.saved') : undefined;
    if (await withToast(saveProfile(settings), message))
      reset(asText(settings), { keepDirtyValues: false });
  });

  const field = (name: keyof typeof PROFILE_LIMITS) =>
    ({
      control,
      name,
      testID: name,
      label: t(`account.profile.labels.${name}`),
      suffix: t(`account.profile.units.${name}`),
      invalidMessage: t(`account.profile.outOfRange.${name}`, PROFILE_LIMITS[name]),
      keyboardType: name === 'weightKg' ? 'decimal-pad' : 'number-pad',
      selectTextOnFocus: true,
      onSubmitEditing: () => save(),
    }) as const;

  return (
    <Card title={profile ? t('account.profile.title') : undefined}>
      <FormField {...field('ftpWatts')} hint={profile ? undefined : t('account.profile.ftpHint')} />
      <Controller
        control={control}
        name="focus"
        render={({ field: { value, onChange } }) => (
          <FocusChoice value={value} onChange={onChange} />
        )}
      />
      <FormField {...field('defaultMinutes')} />
      {profile && <FormField {...field('weightKg')} />}
      {profile && <FormField {...field('maxHr')} />}
      <Button
        testID="save-profile"
        label={t(profile ? 'account.profile.save' : 'auth.onboarding.action')}
        variant={isSaved ? 'secondary' : 'primary'}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </Card>
  );
}
