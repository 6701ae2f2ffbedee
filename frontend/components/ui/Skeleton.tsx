import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '@/constants/Theme';

interface SkeletonProps {
  rows?: number;
  height?: number;
}

/** Holds the place of cards that are loading. */
export default function Skeleton({ rows = 3, height = 78 }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.card, { height, opacity: 1 - row / (rows + 1) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.sm },
  card: { backgroundColor: PALETTE.card, borderRadius: CORNER.card },
});
