import type { WantedLoad } from '../rideEquipment';

export const target = (watts: number): WantedLoad => ({ kind: 'target', watts });

export const unloaded = (command: 'pause' | 'stop' | null = null): WantedLoad => ({
  kind: 'unloaded',
  command,
});

export const FLAT_ROAD_HEX = '11000000002833';
