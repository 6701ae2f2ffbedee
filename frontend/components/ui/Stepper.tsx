import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp, type Range } from '@smart-trainer/core/range';
import { PALETTE } from '@/constants/Theme';
import IconButton from './IconButton';
import Row from './Row';

interface StepperProps {
  /** Completes "Increase …" and "Decrease …". */
  label: string;
  value: number;
  range: Range;
  step: number;
  onChange: (value: number) => void;
  buttonSize?: number;
  /** Stands between the buttons: the value, a field or a slider. */
  children: ReactNode;
}

export default function Stepper({
  label,
  value,
  range,
  step,
  onChange,
  buttonSize,
  children,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        size={buttonSize}
        disabled={value <= range.min}
        onPress={() => onChange(clamp(value - step, range))}
        style={styles.button}
      />
      <View style={styles.between}>{children}</View>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        size={buttonSize}
        disabled={value >= range.max}
        onPress={() => onChange(clamp(value + step, range))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: PALETTE.raised },
  between: { flex: 1 },
});
