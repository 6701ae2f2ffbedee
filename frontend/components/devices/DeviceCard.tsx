import { possibleRoles } from '@smart-trainer/core/bluetooth/roles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '@/components/ui/Badge';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { equipment } from '@/services/bluetooth/equipment';
import { selectIsDemoOn, useDevices, type DeviceView } from '@/stores/devices';
import { askToConfirm } from '@/stores/feedback';
import ControlBadge from './ControlBadge';
import ControlNotice from './ControlNotice';
import FigureTile from './FigureTile';
import { figuresOf, iconOf } from './looks';
import PairAgainButton from './PairAgainButton';

interface DeviceCardProps {
  device: DeviceView;
  title: string;
}

/** A paired or demo device: how it stands, what it reads, and the roles that it could take. */
export default function DeviceCard({ device, title }: DeviceCardProps) {
  const { t } = useTranslation();
  const isDemoOn = useDevices(selectIsDemoOn);
  const { id, status, isConnected, supplies, batteryPct } = device;
  const isLiveTrainer = isConnected && supplies.includes('trainer');
  const figures = figuresOf(device);
  const otherRoles = possibleRoles(device.capabilities).filter((role) => !supplies.includes(role));

  async function forget() {
    const isSure = await askToConfirm({
      title: t('devices.forget.title', { name: title }),
      message: t('devices.forget.message'),
      confirmLabel: t('devices.forget.confirm'),
      destructive: true,
    });
    if (isSure) await equipment.pairings.forget(id);
  }

  return (
    <Card role="group" aria-label={title} testID="paired-device">
      <Row style={styles.head}>
        <IconTile icon={iconOf(device)} tone={isConnected ? 'accent' : 'muted'} />
        <View style={styles.words}>
          <Text variant="heading" level={2} numberOfLines={2}>
            {title}
          </Text>
          {isConnected && batteryPct !== null && (
            <Text variant="caption">{t('devices.battery', { percent: batteryPct })}</Text>
          )}
        </View>
        {status === 'paired' && (
          <IconButton
            icon={Trash}
            tone="muted"
            label={t('devices.forget.label', { name: title })}
            onPress={forget}
          />
        )}
      </Row>
      <Row wrap aria-live="polite">
        {status === 'demo' && <Badge tone="warning" label={t('devices.demo.badge')} />}
        <Badge
          tone={isConnected ? 'success' : 'warning'}
          label={t(isConnected ? 'devices.status.connected' : 'devices.status.connecting')}
        />
        {isLiveTrainer && <ControlBadge />}
      </Row>
      {isLiveTrainer && <ControlNotice />}
      {figures.length > 0 && (
        <Row style={styles.figures}>
          {figures.map((figure) => (
            <FigureTile
              key={figure.role}
              deviceId={id}
              figure={figure}
              isInUse={supplies.includes(figure.role)}
            />
          ))}
        </Row>
      )}
      {status === 'paired' && !isConnected && (
        <>
          <Text variant="caption">{t('devices.searching')}</Text>
          <PairAgainButton device={device} />
        </>
      )}
      {status === 'paired' && !isDemoOn && otherRoles.length > 0 && (
        <Row wrap>
          {otherRoles.map((role) => (
            <Chip
              key={role}
              style={styles.role}
              label={t(`devices.use.${role}`)}
              onPress={() => equipment.pairings.assign(id, role)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12 },
  words: { flex: 1 },
  role: { flexGrow: 1, flexBasis: 140 },
  figures: { alignItems: 'stretch' },
});
