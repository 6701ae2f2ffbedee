import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/ui/icon';
import IconTile from '@/components/ui/IconTile';
import Text from '@/components/ui/Text';
import Touchable, { type TouchableProps } from '@/components/ui/Touchable';
import { CARD_SURFACE, GAP, type Tone } from '@/constants/Theme';

interface ActionTileProps extends TouchableProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  subtitle: string;
}

export default function ActionTile({ icon, tone, title, subtitle, ...rest }: ActionTileProps) {
  return (
    <Touchable {...rest} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...CARD_SURFACE, flex: 1, alignSelf: 'stretch', gap: GAP.sm, padding: GAP.md },
});
