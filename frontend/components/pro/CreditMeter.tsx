import { MONTHLY_ALLOWANCE, type CreditCounter } from '@smart-trainer/core/account/credits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, TONES } from '@/constants/Theme';
import { useCreditsLeft } from '@/hooks/usePro';

interface CreditMeterProps {
  counter: CreditCounter;
}

export default function CreditMeter({ counter }: CreditMeterProps) {
  const { t } = useTranslation();
  const left = useCreditsLeft(counter);
  const allowance = MONTHLY_ALLOWANCE[counter];
  const backgroundColor = counter === 'freeCreatedUsed' ? TONES.accent : TONES.pro;
  return (
    <View accessible testID={`credits-${counter}`} style={styles.meter}>
      <Row spread wrap>
        <Text variant="field">{t(`pro.credits.${counter}`)}</Text>
        <Text variant="field" tone={left === 0 ? 'warning' : 'muted'}>
          {t('pro.credits.left', { left, allowance })}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { backgroundColor, width: `${(100 * left) / allowance}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: GAP.sm },
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: PALETTE.screen },
  fill: { height: '100%', borderRadius: CORNER.round },
});
