import Bike from 'lucide-react-native/icons/bike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CredentialsForm from '@/components/auth/CredentialsForm';
import EntryPage from '@/components/auth/EntryPage';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  return (
    <EntryPage icon={Bike} title={t(`auth.${mode}.title`)} subtitle={t(`auth.${mode}.subtitle`)}>
      <CredentialsForm mode={mode} />
      <Row wrap gap="xs" style={styles.other}>
        <Text tone="muted">{t(`auth.${mode}.switchPrompt`)}</Text>
        <Button
          small
          variant="quiet"
          testID="switch-mode"
          label={t(`auth.${mode}.switchAction`)}
          onPress={() => setMode(mode === 'signIn' ? 'signUp' : 'signIn')}
        />
      </Row>
    </EntryPage>
  );
}

const styles = StyleSheet.create({ other: { justifyContent: 'center' } });
