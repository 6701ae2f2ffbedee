// The messages that come before the first record: who wrote the file, with what, and to what plan.
import type { DeviceRole } from '../../ride/limits';
import { PLAUSIBLE } from '../../ride/readings';
import type { Activity } from '../activity';
import { zoneTopsW } from '../zones';
import { INDOOR_CYCLING, PRODUCT, VERSION_HUNDREDTHS, writeFileHeading } from './common';
import { TARGET_POWER_FIELD, fitTime, type FitEncoder } from './encoder';
import { stepInWatts, writeWorkoutSteps } from './workoutSteps';

/** Random, and fixed for good: readers tell one app's developer fields from another's by it. */
const APPLICATION_ID = [212, 28, 138, 222, 0, 219, 240, 28, 230, 130, 98, 70, 137, 48, 88, 9];

/** FIT's device types for Bluetooth LE; those for ANT+ differ. */
const DEVICE_TYPES: Record<DeviceRole, number> = { hr: 1, power: 2, cadence: 5, trainer: 7 };

/** A device's index is one byte, in which 0 is the app and 255 is "no value". */
const MAX_SENSORS = 254;

/** FIT wants a top for zone 7 too. */
export const fitZoneTops = (ftpWatts: number) => [...zoneTopsW(ftpWatts), PLAUSIBLE.powerW.max];

/** The profile has no field for it, so it goes under the name that Zwift has made usual. */
function declareTargetPower(fit: FitEncoder) {
  fit.write('developer_data_id', {
    application_id: APPLICATION_ID,
    developer_data_index: 0,
    application_version: VERSION_HUNDREDTHS,
  });
  fit.write('field_description', {
    developer_data_index: 0,
    field_definition_number: TARGET_POWER_FIELD,
    fit_base_type_id: 'uint16',
    field_name: 'target_power',
    units: 'watts',
    native_mesg_num: 'record',
  });
}

function writeDevices(fit: FitEncoder, { devices, simulated, totals }: Activity) {
  const timestamp = fitTime(totals.startTime);
  fit.write('device_info', {
    timestamp,
    device_index: 0,
    ...PRODUCT,
    software_version: VERSION_HUNDREDTHS / 100,
    source_type: 'local',
  });
  devices.slice(0, MAX_SENSORS).forEach(({ role, name }, index) =>
    fit.write('device_info', {
      timestamp,
      device_index: index + 1,
      device_type: DEVICE_TYPES[role],
      source_type: 'bluetooth_low_energy',
      product_name: name,
      descriptor: simulated ? 'Simulated' : null,
    }),
  );
}

export function writeActivitySetup(fit: FitEncoder, activity: Activity) {
  const { id, name, ftpWatts, maxHr, workout, totals } = activity;
  writeFileHeading(fit, 'activity', id, totals.startTime);
  declareTargetPower(fit);
  writeDevices(fit, activity);
  fit.write('sport', INDOOR_CYCLING);
  fit.write('zones_target', {
    functional_threshold_power: ftpWatts,
    pwr_calc_type: 'percent_ftp',
    max_heart_rate: maxHr,
  });
  fitZoneTops(ftpWatts).forEach((top, index) =>
    fit.write('power_zone', { message_index: index, high_value: top }),
  );
  if (!workout) return;
  // No repeat steps here: with a step for each interval, every lap points at a step of its own.
  const steps = workout.intervals.map((interval) => stepInWatts(interval, ftpWatts));
  writeWorkoutSteps(fit, name, steps);
}
