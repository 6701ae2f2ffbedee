import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RideRow from '@/components/history/RideRow';
import Text from '@/components/ui/Text';
import { GAP } from '@/constants/Theme';
import { useRecords } from '@/stores/records';

const SHOWN = 3;

export default function RecentRides() {
  const { t } = useTranslation();
  const rides = useRecords((records) => records.rides);
  if (!rides?.length) return null;
  return (
    <View style={styles.list}>
      <Text variant="heading" level={2}>
        {t('home.recent')}
      </Text>
      {rides.slice(0, SHOWN).map((ride) => (
        <RideRow key={ride.id} ride={ride} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.sm, marginTop: GAP.sm } });
