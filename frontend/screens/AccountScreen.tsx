import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';
import AccountExits from '@/components/account/AccountExits';
import SubscriptionCard from '@/components/pro/SubscriptionCard';
import ProfileForm from '@/components/profile/ProfileForm';
import Columns from '@/components/ui/Columns';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import ConnectionsCard from '@/components/uploads/ConnectionsCard';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';

export default function AccountScreen() {
  const { t } = useTranslation();
  const email = useSession((session) => session.user?.email);
  const profile = useRecords((records) => records.profile);
  return (
    <Screen eyebrow={t('account.eyebrow')} title={t('account.title')}>
      <Text tone="muted">{t('account.signedInAs', { email })}</Text>
      <Columns
        first={<ProfileForm profile={profile} />}
        second={
          <>
            <SubscriptionCard />
            <ConnectionsCard />
            <ListRow
              icon={Bluetooth}
              title={t('account.devices.title')}
              subtitle={t('account.devices.subtitle')}
              onPress={() => router.push('/devices')}
            />
            <AccountExits />
          </>
        }
      />
    </Screen>
  );
}
