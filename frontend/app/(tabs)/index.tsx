import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ActionTile from '@/components/home/ActionTile';
import HomeHeader from '@/components/home/HomeHeader';
import RecentRides from '@/components/home/RecentRides';
import TodayCards from '@/components/home/TodayCards';
import CreditsCard from '@/components/pro/CreditsCard';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import { GAP } from '@/constants/Theme';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { startRide } from '@/services/ride/startRide';

export default function HomeScreen() {
  const { t } = useTranslation();
  const now = useCurrentHour();
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <HomeHeader now={now} />
      <Column>
        <TodayCards now={now} />
        <Row gap="md">
          <ActionTile
            testID="build-ride"
            icon={WandSparkles}
            title={t('home.build.title')}
            subtitle={t('home.build.subtitle')}
            onPress={() => router.push('/build')}
          />
          <ActionTile
            testID="free-ride"
            icon={Bike}
            tone="success"
            title={t('home.free.title')}
            subtitle={t('home.free.subtitle')}
            onPress={() => startRide(null)}
          />
        </Row>
        <CreditsCard />
        <RecentRides />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: GAP.lg } });
