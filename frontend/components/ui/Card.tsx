import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_SURFACE, GAP } from '@/constants/Theme';
import Text from './Text';

interface CardProps extends ViewProps {
  title?: string;
}

export default function Card({ title, style, children, ...rest }: CardProps) {
  return (
    <View {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SURFACE,
    padding: 20,
    gap: GAP.md,
  },
});
