import { Equipment } from '@smart-trainer/core/bluetooth/equipment';
import { DEVICE_ROLES } from '@smart-trainer/core/ride/limits';
import { clock } from '@/services/clock';
import { useDevices, type DeviceView } from '@/stores/devices';
import { radio } from './radio';

export const equipment = new Equipment(radio.transport, clock, publishSetup);

const STATUSES = ['demo', 'paired', 'pairing', 'preview'] as const;

function viewDevices(): DeviceView[] {
  return STATUSES.flatMap((status) =>
    equipment.pairings.list(status).map((link) => ({
      id: link.id,
      name: link.name,
      capabilities: link.capabilities,
      lastSeen: link.lastSeen,
      status,
      isConnected: link.connection !== null,
      batteryPct: link.batteryPct,
      supplies: DEVICE_ROLES.filter((role) => equipment.supplier(role) === link),
    })),
  );
}

let published = '';

/** Most changes are a newly confirmed target, which no screen here shows. */
function publishSetup() {
  const status = equipment.control();
  const control = status.state === 'guideOnly' ? status.reason : status.state;
  const setup = { devices: viewDevices(), control };
  const text = JSON.stringify(setup);
  if (text === published) return;
  published = text;
  useDevices.setState(setup);
}

useDevices.subscribe((now, before) => {
  if (now.radio === 'ready' && before.radio !== 'ready') equipment.pairings.reconnect();
});
