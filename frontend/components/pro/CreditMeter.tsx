import { MONTHLY_ALLOWANCE, type CreditCounter } from '@smart-trainer/core/account/credits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Meter from '@/components/ui/Meter';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, TONES } from '@/constants/Theme';
import { useCreditsLeft } from '@/hooks/usePro';

interface CreditMeterProps {
  counter: CreditCounter;
}

export default function CreditMeter({ counter }: CreditMeterProps) {
  const { t } = useTranslation();
  const left = useCreditsLeft(counter);
  const allowance = MONTHLY_ALLOWANCE[counter];
  const color = counter === 'freeCreatedUsed' ? TONES.accent : TONES.pro;
  return (
    <View accessible testID={`credits-${counter}`} style={styles.meter}>
      <Row spread wrap>
        <Text variant="field">{t(`pro.credits.${counter}`)}</Text>
        <Text variant="field" tone={left === 0 ? 'warning' : 'muted'}>
          {t('pro.credits.left', { left, allowance })}
        </Text>
      </Row>
      <Meter share={left / allowance} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: GAP.sm },
});
