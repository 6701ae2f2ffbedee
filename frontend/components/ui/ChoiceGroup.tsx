import { StyleSheet, View } from 'react-native';
import { GAP, type Tone } from '@/constants/Theme';
import Chip from './Chip';
import type { Icon } from './icon';
import Row from './Row';
import Text from './Text';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon; tone?: Tone; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View style={styles.group}>
      <Text aria-hidden variant="field">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            role="radio"
            checked={option === value}
            onPress={() => onChange(option)}
            {...chip}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: GAP.sm } });
