import type { Metric } from '../ride/readings';
import { SERVICES } from './gatt';
import { readValue, type Connection } from './transport';

/** `machine` is a trainer or an exercise bike; `control` is one that can hold a target. */
export const CAPABILITIES = ['machine', 'control', 'power', 'cadence', 'hr', 'speed'] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const CAPABILITY_OF: Record<Metric, Capability> = {
  powerW: 'power',
  cadenceRpm: 'cadence',
  hrBpm: 'hr',
  speedKph: 'speed',
};

const listOf = (has: Partial<Record<Capability, boolean>>) =>
  CAPABILITIES.filter((capability) => has[capability]);

/** A guess, for a device that is not connected yet: a treadmill advertises as a trainer does. */
export function advertisedCapabilities(serviceUuids: readonly string[]) {
  const machine = serviceUuids.includes(SERVICES.fitnessMachine);
  return listOf({
    machine,
    control: machine,
    power: machine || serviceUuids.includes(SERVICES.cyclingPower),
    cadence: serviceUuids.includes(SERVICES.speedCadence),
    hr: serviceUuids.includes(SERVICES.heartRate),
  });
}

/** A device whose features cannot be read is taken to do what its kind usually does. */
export async function readCapabilities(connection: Connection) {
  const machine = connection.has('indoorBikeData');
  const machineFeature = machine ? await readValue(connection, 'machineFeature') : null;
  const measures = machineFeature?.measures ?? (machine ? ['power', 'cadence'] : []);
  const meter = await readValue(connection, 'powerFeature');
  const sensor = await readValue(connection, 'speedCadenceFeature');
  return listOf({
    machine,
    control:
      machine && connection.has('controlPoint') && (machineFeature?.supportsTargetPower ?? true),
    power: measures.includes('power') || connection.has('powerMeasurement'),
    cadence:
      measures.includes('cadence') ||
      meter?.hasCrank ||
      (sensor?.hasCrank ?? connection.has('speedCadenceMeasurement')),
    hr: measures.includes('heartRate') || connection.has('heartRateMeasurement'),
    speed: machine || meter?.hasWheel || sensor?.hasWheel,
  });
}
