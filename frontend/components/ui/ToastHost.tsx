import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP, PALETTE, SIZE } from '@/constants/Theme';
import { useFeedback } from '@/stores/feedback';
import Banner from './Banner';

const SHOWN_MS = { success: 3000, accent: 5000, danger: 8000 };

/** Shows what `showToast` says. Taps pass through it. */
export default function ToastHost() {
  const toast = useFeedback((feedback) => feedback.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useFeedback.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: top + GAP.sm }]}>
      <View style={styles.toast}>
        <Banner
          {...toast}
          icon={toast.tone === 'success' ? CircleCheck : undefined}
          testID="toast"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: GAP.md,
    right: GAP.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.form,
    borderRadius: CORNER.input,
    borderWidth: 1,
    borderColor: PALETTE.outline,
    backgroundColor: PALETTE.card,
  },
});
