import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { forgetEarlier } from '@/services/bluetooth/chooser';
import { useDevices } from '@/stores/devices';
import { formatDate } from '@/utils/format';
import PairAgainButton from './PairAgainButton';

/** On desktop: what was paired before the page was loaded. */
export default function EarlierDevices() {
  const { t } = useTranslation();
  const earlier = useDevices((state) => state.earlier);
  if (earlier.length === 0) return null;
  return (
    <Card title={t('devices.chooser.earlier')}>
      <Text tone="muted">{t('devices.chooser.earlierHint')}</Text>
      {earlier.map((device) => (
        <Row key={device.id}>
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {device.name}
            </Text>
            {device.lastSeen !== undefined && (
              <Text variant="caption">
                {t('devices.chooser.lastSeen', {
                  date: formatDate(new Date(device.lastSeen), 'day'),
                })}
              </Text>
            )}
          </View>
          <PairAgainButton device={device} />
          <IconButton
            icon={X}
            tone="muted"
            label={t('devices.forget.label', { name: device.name })}
            onPress={() => forgetEarlier(device)}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
