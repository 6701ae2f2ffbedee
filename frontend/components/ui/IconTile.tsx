import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, TONES, tint, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  /** A large ring, for sign-in and empty states, in place of a row's small square. */
  ring?: boolean;
}

export default function IconTile({ icon: Glyph, tone = 'accent', ring }: IconTileProps) {
  const wash = tint(TONES[tone]);
  return (
    <View
      aria-hidden
      style={[styles.tile, ring && styles.ring, { backgroundColor: wash, borderColor: wash }]}
    >
      <Glyph size={ring ? 36 : 22} color={TONES[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: CORNER.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { width: 80, height: 80, borderRadius: CORNER.round, borderWidth: 1 },
});
