import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SURFACE, CORNER, GAP, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Takes the icon's place, such as a small chart. */
  leading?: ReactNode;
  /** Goes under the subtitle, such as badges. */
  children?: ReactNode;
  /** Outside the pressable part, so it may hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  children,
  trailing,
  onPress,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
    </>
  );
  return (
    <Row gap="xs" testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: CARD_SURFACE,
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    padding: GAP.md,
    borderRadius: CORNER.card,
  },
  words: { flex: 1, gap: GAP.xs },
  trailing: { paddingRight: GAP.md },
});
