import { parseBatteryLevel } from './characteristics/batteryLevel';
import { parseControlAnswer } from './characteristics/controlPoint';
import { parseHeartRateMeasurement } from './characteristics/heartRateMeasurement';
import { parseIndoorBikeData } from './characteristics/indoorBikeData';
import { parseMachineFeature } from './characteristics/machineFeature';
import { parseMachineStatus } from './characteristics/machineStatus';
import { parsePowerFeature } from './characteristics/powerFeature';
import { parsePowerMeasurement } from './characteristics/powerMeasurement';
import { parsePowerRange } from './characteristics/powerRange';
import { parseResistanceRange } from './characteristics/resistanceRange';
import { parseSpeedCadenceFeature } from './characteristics/speedCadenceFeature';
import { parseSpeedCadenceMeasurement } from './characteristics/speedCadenceMeasurement';
import { parseTrainingStatus } from './characteristics/trainingStatus';

const fullUuid = (shortId: string) => `0000${shortId}-0000-1000-8000-00805f9b34fb`;

export const SERVICES = {
  fitnessMachine: fullUuid('1826'),
  cyclingPower: fullUuid('1818'),
  speedCadence: fullUuid('1816'),
  heartRate: fullUuid('180d'),
  battery: fullUuid('180f'),
};

/** A device that advertises one of these is worth listing. */
export const SENSOR_SERVICES = Object.values(SERVICES).filter((uuid) => uuid !== SERVICES.battery);

/** No parser throws: each gives null for a packet that it cannot use. */
const characteristic = <Value>(
  service: keyof typeof SERVICES,
  shortId: string,
  parse: (bytes: Uint8Array) => Value | null,
) => ({ service: SERVICES[service], uuid: fullUuid(shortId), parse });

/** Training status and the resistance range complete the fitness machine; no ride reads them. */
export const CHARACTERISTICS = {
  machineFeature: characteristic('fitnessMachine', '2acc', parseMachineFeature),
  indoorBikeData: characteristic('fitnessMachine', '2ad2', parseIndoorBikeData),
  trainingStatus: characteristic('fitnessMachine', '2ad3', parseTrainingStatus),
  resistanceRange: characteristic('fitnessMachine', '2ad6', parseResistanceRange),
  powerRange: characteristic('fitnessMachine', '2ad8', parsePowerRange),
  controlPoint: characteristic('fitnessMachine', '2ad9', parseControlAnswer),
  machineStatus: characteristic('fitnessMachine', '2ada', parseMachineStatus),
  powerMeasurement: characteristic('cyclingPower', '2a63', parsePowerMeasurement),
  powerFeature: characteristic('cyclingPower', '2a65', parsePowerFeature),
  speedCadenceMeasurement: characteristic('speedCadence', '2a5b', parseSpeedCadenceMeasurement),
  speedCadenceFeature: characteristic('speedCadence', '2a5c', parseSpeedCadenceFeature),
  heartRateMeasurement: characteristic('heartRate', '2a37', parseHeartRateMeasurement),
  batteryLevel: characteristic('battery', '2a19', parseBatteryLevel),
};

export type CharacteristicName = keyof typeof CHARACTERISTICS;

export const characteristicNamed = (service: string, uuid: string) =>
  (Object.keys(CHARACTERISTICS) as CharacteristicName[]).find(
    (name) => CHARACTERISTICS[name].service === service && CHARACTERISTICS[name].uuid === uuid,
  );
