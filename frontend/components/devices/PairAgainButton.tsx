import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';

export interface PairAgainButtonProps {
  device: KnownDevice;
}

/** A phone reaches a known device by its id, so the rider has nothing to do. */
export default function PairAgainButton(_props: PairAgainButtonProps) {
  return null;
}
