import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/ui/Screen';
import { GAP } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';
import { radio } from '@/services/bluetooth/radio';
import { selectIsDemoOn, useDevices } from '@/stores/devices';
import DemoBanner from './DemoBanner';
import DemoOffer from './DemoOffer';
import DeviceFinder from './DeviceFinder';
import PairedDevices from './PairedDevices';
import RadioBanner from './RadioBanner';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const radioState = useDevices((state) => state.radio);
  const isDemoOn = useDevices(selectIsDemoOn);

  useEffect(() => void radio.wake({ mayAsk: true }), []);

  return (
    <Screen eyebrow={t('devices.eyebrow')} title={t('devices.title')} backTo="/">
      {isDemoOn && <DemoBanner />}
      <RadioBanner state={radioState} />
      <View style={[styles.stack, isWide && styles.sideBySide]}>
        <View style={[styles.stack, isWide && styles.paired]}>
          <PairedDevices />
        </View>
        <View style={[styles.stack, isWide && styles.finder]}>
          <DeviceFinder />
          {!isDemoOn && <DemoOffer />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  paired: { flex: 4 },
  finder: { flex: 3 },
});
