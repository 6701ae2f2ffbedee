import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { signOut } from '@/services/session';
import { askToConfirm } from '@/stores/feedback';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { withToast } from '@/utils/withToast';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function AccountExits() {
  const { t } = useTranslation();
  const isRiding = useSession((session) => session.holds > 0);
  const [isDeleting, setDeleting] = useState(false);

  async function leave() {
    const { waiting, refused } = useSync.getState();
    const count = waiting + refused.length;
    const isSure =
      count === 0 ||
      (await askToConfirm({
        title: t('account.signOut.title'),
        message: t('account.signOut.unsent', { count }),
        confirmLabel: t('account.signOut.action'),
      }));
    if (isSure) await withToast(signOut());
  }

  return (
    <>
      {isRiding && <Banner message={t('account.endRideFirst')} />}
      <Button
        testID="sign-out"
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut.action')}
        disabled={isRiding}
        onPress={leave}
      />
      <Button
        variant="caution"
        label={t('account.delete.action')}
        disabled={isRiding}
        onPress={() => setDeleting(true)}
      />
      {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
