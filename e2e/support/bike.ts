import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';

const DEVICE_NAMES = {
  trainer: 'Virtual Trainer',
  power: 'Virtual Power Meter',
  cadence: 'Virtual Cadence',
  hr: 'Virtual HR',
};
export type VirtualDevice = keyof typeof DEVICE_NAMES;

interface Stamp {
  /** `Date.now()` and `performance.now()`. */
  t: number;
  at: number;
}

declare global {
  /** In the page. The head of `virtual-trainer.js` describes it. */
  const virtualBike: {
    writes: (Stamp & { bytes: number[]; op: string; result: string; watts?: number })[];
    sent: (Stamp & { device: VirtualDevice; characteristic: string; power?: number })[];
    clearLogs(): void;
    choose(name: VirtualDevice | null): void;
    setRider(values: Partial<Record<'power' | 'cadence' | 'hr', number | null>>): void;
    setPower(name: VirtualDevice, on: boolean): void;
    setAvailable(on: boolean): void;
    revokeControl(): void;
    configure(name: VirtualDevice, options: Record<string, number | boolean>): void;
    state(): { connected: VirtualDevice[]; controlled: boolean; targetW: number | null };
  };
}

/** Call it before the first `goto`. */
export const installBike = (page: Page) =>
  page.addInitScript({ path: fileURLToPath(new URL('virtual-trainer.js', import.meta.url)) });

export const deviceCard = (page: Page, device: VirtualDevice) =>
  page.getByRole('group', { name: DEVICE_NAMES[device] });

/** On the Devices screen. A fake clock must be running, not paused. */
export async function addDevice(page: Page, device: VirtualDevice) {
  await page.evaluate((name) => virtualBike.choose(name), device);
  await page.getByTestId('add-device').click();
  await expect(deviceCard(page, device)).toContainText(
    device === 'trainer' ? 'Controlling' : 'Connected',
  );
}

/** From any screen with the device chip, and back to it. A fake clock must be running. */
export async function pairDevices(page: Page, ...devices: VirtualDevice[]) {
  await page.getByTestId('device-chip').filter({ visible: true }).click();
  for (const device of devices) await addDevice(page, device);
  await page.getByTestId('back').filter({ visible: true }).click();
}

/** The watts of each target that the trainer accepted, in order. */
export const acceptedTargets = (page: Page) =>
  page.evaluate(() =>
    virtualBike.writes.flatMap(({ watts, result }) => (result === 'success' ? (watts ?? []) : [])),
  );

export const trainerState = (page: Page) => page.evaluate(() => virtualBike.state());
