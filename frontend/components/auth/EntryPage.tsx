import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Column from '@/components/ui/Column';
import type { Icon } from '@/components/ui/icon';
import IconTile from '@/components/ui/IconTile';
import Text from '@/components/ui/Text';
import { PRODUCT_NAME } from '@/constants/Brand';
import { GAP, GRADIENTS, SIZE } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';

interface EntryPageProps {
  icon: Icon;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens that come before Home. */
export default function EntryPage({ icon, title, subtitle, children }: EntryPageProps) {
  const isShort = useIsShort();
  return (
    <LinearGradient role="main" colors={GRADIENTS.entry} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <SafeAreaView edges={['top', 'bottom']}>
            <Column width={isShort ? SIZE.column : SIZE.form} style={isShort && styles.sideBySide}>
              <View style={[styles.heading, isShort && styles.aside]}>
                <IconTile ring icon={icon} />
                <Text variant="label" tone="accent" style={styles.product}>
                  {PRODUCT_NAME}
                </Text>
                <Text variant="hero" level={1} centered>
                  {title}
                </Text>
                <Text tone="muted" centered>
                  {subtitle}
                </Text>
              </View>
              <View style={[styles.form, isShort && styles.main]}>{children}</View>
            </Column>
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', paddingVertical: GAP.lg },
  heading: { alignItems: 'center', gap: GAP.xs, marginBottom: GAP.sm },
  form: { gap: GAP.md },
  sideBySide: { flexDirection: 'row' },
  aside: { flex: 2, marginTop: GAP.lg },
  main: { flex: 3 },
  product: { marginTop: 12 },
});
