import { FakeBike } from '@smart-trainer/core/bluetooth/testing/fakeBike';
import { clock } from '@/services/clock';
import { FakeBleManager } from './fakeBleManager';

/** What a jest test gives as `react-native-ble-plx`: the library's own constants, and a fake radio. */
export function createFakeLibrary() {
  const bike = new FakeBike(clock);
  const manager = new FakeBleManager(bike.devices);
  return {
    ...jest.requireActual('react-native-ble-plx'),
    BleManager: jest.fn(() => manager),
    fake: { bike, manager },
  };
}
