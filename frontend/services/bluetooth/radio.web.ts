import { useDevices } from '@/stores/devices';
import type { Radio } from './radio.types';
import { webTransport } from './webTransport';

async function checkAvailability() {
  const isAvailable = await navigator.bluetooth.getAvailability().catch(() => false);
  useDevices.setState({ radio: isAvailable ? 'ready' : 'off' });
}

export const radio: Radio = {
  transport: webTransport,
  remembersDevices: false,
  async wake() {
    if (!navigator.bluetooth) {
      return useDevices.setState({ radio: window.isSecureContext ? 'unsupported' : 'insecure' });
    }
    navigator.bluetooth.addEventListener('availabilitychanged', checkAvailability);
    // Chrome does not send that event, but a rider who changes a setting comes back to the page.
    window.addEventListener('focus', checkAvailability);
    await checkAvailability();
  },
};
