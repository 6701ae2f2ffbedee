import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PALETTE } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';
import Column from './Column';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the content scrolls by itself. It then fills the column. */
  scrolls?: boolean;
  /** A `List`, which fills the room under the children. */
  list?: ReactNode;
  /** Spans the window above the column, and scrolls away with it. */
  hero?: ReactNode;
  /** Stays in view: at the foot, above the keyboard, or in a large window just under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A header that stays, over one centred column. Leave out `title` to draw a header of your own. */
export default function Screen({
  title,
  scrolls = true,
  hero,
  footer,
  list,
  children,
  ...header
}: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const hugsContent = useIsWide() && Boolean(footer);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {list ? (
        <>
          <Column>{children}</Column>
          {list}
        </>
      ) : scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" style={hugsContent && styles.hugging}>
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
  hugging: { flexGrow: 0 },
  filled: { flex: 1 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: PALETTE.hairline },
});
