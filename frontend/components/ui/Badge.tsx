import { StyleSheet } from 'react-native';
import { CORNER, GAP, TONES, tint, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import Row from './Row';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  solid?: boolean;
}

export default function Badge({ label, tone = 'accent', icon: Glyph, solid }: BadgeProps) {
  const textTone = solid ? 'ink' : tone;
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: solid ? TONES[tone] : tint(TONES[tone]) }]}
    >
      {Glyph && <Glyph size={12} color={TONES[textTone]} strokeWidth={3} />}
      <Text variant="label" tone={textTone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: CORNER.round,
    paddingHorizontal: 10,
    paddingVertical: GAP.xs,
  },
  label: { fontSize: 11 },
});
