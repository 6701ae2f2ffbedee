import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PALETTE } from '@/constants/Theme';
import Column from './Column';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the content is a list that scrolls by itself. It then fills the column. */
  scrolls?: boolean;
  /** Spans the window above the column, and scrolls away with it. */
  hero?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A header that stays, over one centred column. Leave out `title` to draw a header of your own. */
export default function Screen({
  title,
  scrolls = true,
  hero,
  footer,
  scrollRef,
  children,
  ...header
}: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {scrolls ? (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          {hero}
          <Column style={{ paddingBottom: GAP.lg + (footer ? 0 : bottom) }}>{children}</Column>
        </ScrollView>
      ) : (
        <Column style={styles.filled}>{children}</Column>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(12, bottom) }]}>
          <Column>{footer}</Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.screen },
  filled: { flex: 1 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: PALETTE.hairline },
});
