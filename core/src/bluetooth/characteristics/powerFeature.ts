import { hasBit, numberAt } from './layout';

/** Some trainers send two of its four bytes. */
export function parsePowerFeature(bytes: Uint8Array) {
  if (bytes.length === 0) return null;
  const featureBits = numberAt(bytes, 0, 'u32');
  return { featureBits, hasWheel: hasBit(featureBits, 2), hasCrank: hasBit(featureBits, 3) };
}
