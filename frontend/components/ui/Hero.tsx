import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP, GRADIENTS, PALETTE } from '@/constants/Theme';
import Column from './Column';

interface HeroProps {
  children: ReactNode;
}

/** A header that spans the window, with a gradient and round lower corners. */
export default function Hero({ children }: HeroProps) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={GRADIENTS.header} style={[styles.hero, { paddingTop: top + GAP.md }]}>
      <Column>{children}</Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: GAP.md,
    marginBottom: GAP.md,
    borderBottomLeftRadius: CORNER.header,
    borderBottomRightRadius: CORNER.header,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
});
