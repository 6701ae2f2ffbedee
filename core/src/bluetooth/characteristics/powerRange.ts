import { numberAt } from './layout';

export interface PowerRange {
  minW: number;
  maxW: number;
  stepW: number;
}

export function parsePowerRange(bytes: Uint8Array): PowerRange | null {
  if (bytes.length < 6) return null;
  const minW = numberAt(bytes, 0, 's16');
  const maxW = numberAt(bytes, 2, 's16');
  return maxW > Math.max(0, minW) ? { minW, maxW, stepW: numberAt(bytes, 4, 'u16') } : null;
}
