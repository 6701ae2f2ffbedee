import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import EntryPage from '@/components/auth/EntryPage';
import ProfileForm from '@/components/profile/ProfileForm';
import Button from '@/components/ui/Button';
import { signOut } from '@/services/session';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  return (
    <EntryPage
      icon={Gauge}
      title={t('auth.onboarding.title')}
      subtitle={t('auth.onboarding.subtitle')}
    >
      <ProfileForm profile={null} />
      <Button small variant="quiet" label={t('account.signOut.action')} onPress={signOut} />
    </EntryPage>
  );
}
