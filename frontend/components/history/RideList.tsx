import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { memo } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { GAP } from '@/constants/Theme';
import RideRow from './RideRow';

interface RideListProps {
  rides: readonly RideOverview[];
}

const UnchangedRow = memo(RideRow);
const renderRide: ListRenderItem<RideOverview> = ({ item }) => <UnchangedRow ride={item} />;

/** Only the rows near the screen exist, so that years of rides open as fast as a week's. */
export default function RideList({ rides }: RideListProps) {
  return (
    <FlatList
      testID="ride-list"
      data={rides}
      renderItem={renderRide}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP.sm, paddingBottom: GAP.lg },
});
