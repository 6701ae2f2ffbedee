import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DeviceChip from '@/components/devices/DeviceChip';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, GAP, GRADIENTS, PALETTE } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';
import WeekFigures from './WeekFigures';

interface HomeHeaderProps {
  now: Date;
}

function partOfDay(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export default function HomeHeader({ now }: HomeHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShort();

  return (
    <LinearGradient colors={GRADIENTS.header} style={[styles.header, { paddingTop: top + GAP.md }]}>
      <Column>
        <Row spread wrap>
          <View>
            <Text variant="strong" tone="muted">
              {t(`home.greeting.${partOfDay(now.getHours())}`)}
            </Text>
            <Text variant="hero" level={1}>
              {t('home.title')}
            </Text>
          </View>
          {isShort && <WeekFigures inline now={now} />}
          <DeviceChip />
        </Row>
        {!isShort && <WeekFigures now={now} />}
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: GAP.md,
    borderBottomLeftRadius: CORNER.header,
    borderBottomRightRadius: CORNER.header,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
});
