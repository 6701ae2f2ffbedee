import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import { useEffect, useState } from 'react';
import { equipment } from '@/services/bluetooth/equipment';
import { scan, type ScanEnding } from '@/services/bluetooth/scan';

/** A live reading needs a connection, and a phone has only a few to give. */
const PREVIEW_LIMIT = 4;

/** For phones, while the radio is ready: scans, and previews what it finds, until unmounted. */
export function useNearbyDevices() {
  const [found, setFound] = useState<KnownDevice[]>([]);
  const [state, setState] = useState<'scanning' | ScanEnding>('scanning');

  useEffect(() => {
    if (state !== 'scanning') return;
    return scan((device) => {
      const { pairings } = equipment;
      if (pairings.list('preview').length < PREVIEW_LIMIT) pairings.preview(device);
      setFound((list) => (list.some(({ id }) => id === device.id) ? list : [...list, device]));
    }, setState);
  }, [state]);

  useEffect(() => () => void equipment.pairings.closePreviews(), []);

  return { found, state, scanAgain: () => setState('scanning') };
}
