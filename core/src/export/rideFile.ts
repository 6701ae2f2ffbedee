import type { Ride } from '../ride/schema';
import type { ExportedFile, RideFormat } from './formats';

/** Rejects with an `ExportError` when the format cannot hold the ride. */
export async function rideFile(ride: Ride, format: RideFormat): Promise<ExportedFile> {
  const { writeRide } = await import('./writers');
  return writeRide(ride, format);
}
