import { StyleSheet, View } from 'react-native';
import { GAP, SIZE, type Tone } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';
import Button, { type ButtonProps } from './Button';
import type { Icon } from './icon';
import IconTile from './IconTile';
import Text from './Text';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export default function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const isShort = useIsShort();
  return (
    <View style={[styles.empty, !isShort && styles.roomy]}>
      {!isShort && <IconTile ring icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="title" level={2} centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: SIZE.form,
    gap: GAP.md,
    paddingVertical: GAP.sm,
  },
  roomy: { paddingVertical: GAP.lg },
  words: { gap: GAP.sm },
});
