import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { memo } from 'react';
import type { ListRenderItem } from 'react-native';
import List from '@/components/ui/List';
import RideRow from './RideRow';

interface RideListProps {
  rides: readonly RideOverview[];
}

const UnchangedRow = memo(RideRow);
const renderRide: ListRenderItem<RideOverview> = ({ item }) => <UnchangedRow ride={item} />;

export default function RideList({ rides }: RideListProps) {
  return <List testID="ride-list" data={rides} renderItem={renderRide} />;
}
