import { Linking, Platform } from 'react-native';
import { readyManager, wakeManager } from './phoneManager';
import { createPhoneTransport } from './phoneTransport';
import type { Radio } from './radio.types';

const ANDROID_SETTINGS = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const radio: Radio = {
  transport: createPhoneTransport(readyManager, Platform.OS),
  remembersDevices: true,
  wake: wakeManager,
  // iOS lets an app open only its own page of the settings.
  openSettings: (cause) =>
    void (Platform.OS === 'android' && cause !== 'denied'
      ? Linking.sendIntent(ANDROID_SETTINGS[cause])
      : Linking.openSettings()),
};
