// The other browser tests replace `navigator.bluetooth`. This one runs Chromium's own, over its
// emulated adapter, so that the filters, the click, discovery and writes meet the real rules.
import type { CDPSession } from '@playwright/test';
import { CHARACTERISTICS, SERVICES } from '../core/src/bluetooth/gatt';
import { launchOptions } from '../scripts/chromium';
import { signIn } from './support/account';
import { expect, test } from './support/fixtures';

const ADDRESS = '09:09:09:09:09:09';
const NOTIFICATION_SWITCH = '00002902-0000-1000-8000-00805f9b34fb';
const TRAINER = {
  machineFeature: { properties: { read: true }, hex: '0240000008200000' },
  powerRange: { properties: { read: true }, hex: '0000d0070100' },
  indoorBikeData: { properties: { notify: true }, hex: '' },
  controlPoint: { properties: { write: true, indicate: true }, hex: '' },
};

test.use({ launchOptions: { ...launchOptions(), args: ['--enable-features=WebBluetooth'] } });

/** Gives the list that collects the commands written, in hex. */
async function emulateTrainer(adapter: CDPSession) {
  const writes: string[] = [];
  const values = new Map<string, string>();
  await adapter.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
  await adapter.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
    address: ADDRESS,
    name: 'Emulated Trainer',
    manufacturerData: [],
    knownServiceUuids: [SERVICES.fitnessMachine],
  });
  const { serviceId } = await adapter.send('BluetoothEmulation.addService', {
    address: ADDRESS,
    serviceUuid: SERVICES.fitnessMachine,
  });
  for (const [name, { properties, hex }] of Object.entries(TRAINER)) {
    const { characteristicId } = await adapter.send('BluetoothEmulation.addCharacteristic', {
      serviceId,
      characteristicUuid: CHARACTERISTICS[name as keyof typeof TRAINER].uuid,
      properties,
    });
    values.set(characteristicId, Buffer.from(hex, 'hex').toString('base64'));
    await adapter.send('BluetoothEmulation.addDescriptor', {
      characteristicId,
      descriptorUuid: NOTIFICATION_SWITCH,
    });
  }

  adapter.on('BluetoothEmulation.gattOperationReceived', (operation) =>
    adapter.send('BluetoothEmulation.simulateGATTOperationResponse', { ...operation, code: 0 }),
  );
  adapter.on(
    'BluetoothEmulation.characteristicOperationReceived',
    async ({ characteristicId, type, data, writeType }) => {
      await adapter.send('BluetoothEmulation.simulateCharacteristicOperationResponse', {
        characteristicId,
        type,
        code: 0,
        ...(type === 'read' && { data: values.get(characteristicId) }),
      });
      if (data && writeType === 'write-with-response') {
        writes.push(Buffer.from(data, 'base64').toString('hex'));
      }
    },
  );
  return writes;
}

/** The emulation cannot send notifications, so the page makes the trainer's answers itself. */
function answerEveryCommand() {
  const { prototype } = Reflect.get(window, 'BluetoothRemoteGATTCharacteristic');
  const write = prototype.writeValueWithResponse;
  prototype.writeValueWithResponse = async function (this: EventTarget, bytes: Uint8Array) {
    await write.call(this, bytes);
    const value = new DataView(Uint8Array.of(0x80, bytes[0]!, 0x01).buffer);
    Object.defineProperty(this, 'value', { configurable: true, value });
    this.dispatchEvent(new Event('characteristicvaluechanged'));
  };
}

test("Chromium's chooser hands over a trainer, which then gets its commands", async ({
  browser,
  page,
  account,
}) => {
  const adapter = await browser.newBrowserCDPSession();
  const writes = await emulateTrainer(adapter);
  await page.addInitScript(answerEveryCommand);
  await page.clock.install();
  await signIn(page, account);

  const chooser = await page.context().newCDPSession(page);
  await chooser.send('DeviceAccess.enable');
  const listed = new Promise<string>((resolve) =>
    chooser.on('DeviceAccess.deviceRequestPrompted', ({ id, devices }) => {
      if (devices.some((device) => device.id === ADDRESS)) resolve(id);
    }),
  );
  await page.getByTestId('device-chip').click();
  // No readings come, and a running clock would have the silent link rebuilt.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.getByTestId('add-device').click();
  await chooser.send('DeviceAccess.selectPrompt', { id: await listed, deviceId: ADDRESS });
  await expect(page.getByRole('group', { name: 'Emulated Trainer' })).toContainText('Controlling');

  await page.getByTestId('back').click();
  await page.getByTestId('free-ride').click();
  await expect.poll(() => writes.length).toBeGreaterThan(2);
  expect(writes.slice(0, 3)).toEqual(['00', '07', expect.stringMatching(/^(05|11)/)]);
  await adapter.detach();
});
