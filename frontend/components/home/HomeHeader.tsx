import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DeviceChip from '@/components/devices/DeviceChip';
import Hero from '@/components/ui/Hero';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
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
  const isShort = useIsShort();

  return (
    <Hero>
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
    </Hero>
  );
}
