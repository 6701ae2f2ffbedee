import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '@/components/ui/Dialog';
import TextField from '@/components/ui/TextField';
import { describeError } from '@/services/api';
import { deleteAccount } from '@/services/session';
import { showToast } from '@/stores/feedback';

interface DeleteAccountDialogProps {
  onClose: () => void;
}

export default function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function confirm() {
    if (password === '') return setError(t('auth.passwordMissing'));
    setBusy(true);
    try {
      await deleteAccount(password);
      showToast(t('account.delete.done'));
    } catch (cause) {
      setError(describeError(cause));
      setBusy(false);
    }
  }

  return (
    <Dialog
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      actions={[
        { label: t('account.delete.confirm'), variant: 'danger', busy: isBusy, onPress: confirm },
        { label: t('common.cancel'), disabled: isBusy, onPress: onClose },
      ]}
      onClose={onClose}
    >
      <TextField
        label={t('account.delete.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        value={password}
        error={error}
        onChangeText={setPassword}
      />
    </Dialog>
  );
}
