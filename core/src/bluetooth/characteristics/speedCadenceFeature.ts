import { hasBit } from './layout';

export function parseSpeedCadenceFeature(bytes: Uint8Array) {
  const featureBits = bytes[0];
  if (featureBits === undefined) return null;
  return { hasWheel: hasBit(featureBits, 0), hasCrank: hasBit(featureBits, 1) };
}
