import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, TONES, tint, type Tone } from '@/constants/Theme';
import Button, { type ButtonProps } from './Button';
import type { Icon } from './icon';
import Row from './Row';
import Text from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: ButtonProps;
  testID?: string;
}

/** A notice that stays until its cause is gone. Screen readers announce it. */
export default function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  testID,
}: BannerProps) {
  const isProblem = tone === 'danger' || tone === 'warning';
  const Glyph = icon ?? (isProblem ? CircleAlert : Info);
  return (
    <Row wrap testID={testID} style={[styles.banner, { backgroundColor: tint(TONES[tone]) }]}>
      <Row role={isProblem ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
        <View aria-hidden>
          <Glyph size={20} color={TONES[tone]} />
        </View>
        <View style={styles.words}>
          {title !== undefined && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </View>
      </Row>
      {action && <Button small variant="secondary" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CORNER.input,
    paddingHorizontal: GAP.md,
    paddingVertical: 12,
    justifyContent: 'flex-end',
  },
  notice: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 12 },
  words: { flex: 1 },
});
