import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { CORNER, GAP, PALETTE } from '@/constants/Theme';
import type { Product } from '@/services/billing/billingService';

interface PlanCardProps {
  product: Product;
  chosen: boolean;
  onChoose: () => void;
}

export default function PlanCard({ product: { period, price }, chosen, onChoose }: PlanCardProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.card, chosen && styles.chosen]}
    >
      <View style={styles.words}>
        <Text variant="strong" tone={chosen ? 'pro' : 'muted'}>
          {t(`pro.period.${period}.name`)}
        </Text>
        <Text variant="title">{price ?? t(`pro.period.${period}.term`)}</Text>
      </View>
      <View style={[styles.ring, chosen && styles.chosen]}>
        {chosen && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 20,
    borderRadius: CORNER.card,
    borderWidth: 2,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.card,
  },
  chosen: { borderColor: PALETTE.gold },
  words: { flex: 1, gap: GAP.xs },
  ring: {
    width: 28,
    height: 28,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: PALETTE.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 14, height: 14, borderRadius: CORNER.round, backgroundColor: PALETTE.gold },
});
