import { MONTHLY_ALLOWANCE } from '@smart-trainer/core/account/credits';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

const BENEFITS = [
  { name: 'workouts', icon: Sparkles },
  { name: 'edits', icon: MessageCircle },
  { name: 'unlocked', icon: LockOpen },
] as const;

export default function IncludedCard() {
  const { t } = useTranslation();
  return (
    <Card role="list">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} role="listitem" gap="md">
          <IconTile icon={icon} tone="pro" />
          <View style={styles.words}>
            <Text variant="strong">{t(`pro.paywall.${name}`, MONTHLY_ALLOWANCE)}</Text>
            <Text variant="caption">{t(`pro.paywall.${name}Detail`, MONTHLY_ALLOWANCE)}</Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
