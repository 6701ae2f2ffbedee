import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '@/components/ui/Badge';
import Hero from '@/components/ui/Hero';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { SIZE } from '@/constants/Theme';
import { useHasPro } from '@/hooks/usePro';
import { useRecords } from '@/stores/records';
import { goBack } from '@/utils/navigation';
import { describeSubscription } from './describeSubscription';

export default function PaywallHeader() {
  const { t } = useTranslation();
  const entitlement = useRecords((records) => records.standing.entitlement);
  const hasPro = useHasPro();
  const isNewToPro = entitlement.tier === 'free';
  const subscriberTitle = hasPro ? 'activeTitle' : 'lapsedTitle';
  return (
    <Hero>
      <Row spread>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          testID="back"
          onPress={() => goBack('/account')}
        />
        <View>
          <Badge label={t(hasPro ? 'pro.name' : 'pro.paywall.pill')} tone="pro" icon={Crown} />
        </View>
        <View style={styles.counterweight} />
      </Row>
      <Text variant="hero" level={1}>
        {t(`pro.paywall.${isNewToPro ? 'title' : subscriberTitle}`)}
      </Text>
      <Text tone="muted">
        {isNewToPro ? t('pro.paywall.pitch') : describeSubscription(entitlement, hasPro).detail}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  counterweight: { width: SIZE.touch },
});
