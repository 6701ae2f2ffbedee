// The one door to the FIT and ZIP libraries: the app loads it with `import()`, and reaches them by
// no other path. The web bundler moves whatever two lazy modules share into the first page.
import type { Ride } from '../ride/schema';
import { toActivity } from './activity';
import { rideFileName, workoutFileName } from './fileNames';
import { writeFitActivity } from './fit/activityFile';
import { writeFitWorkout } from './fit/workoutFile';
import { MIME_TYPES, type ExportableWorkout, type ExportedFile, type RideFormat } from './formats';
import { writeTcx } from './tcx';

export { ZipWriter } from './zip';

const RIDE_WRITERS = { fit: writeFitActivity, tcx: writeTcx };

export function writeRide(ride: Ride, format: RideFormat): ExportedFile {
  const activity = toActivity(ride);
  return {
    name: rideFileName(ride, format),
    mimeType: MIME_TYPES[format],
    bytes: RIDE_WRITERS[format](activity),
  };
}

export const writeWorkout = (workout: ExportableWorkout): ExportedFile => ({
  name: workoutFileName(workout.name),
  mimeType: MIME_TYPES.fit,
  bytes: writeFitWorkout(workout),
});
