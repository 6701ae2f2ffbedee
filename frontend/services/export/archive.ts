import type { ExportedFile, RideFormat } from '@smart-trainer/core/export/formats';
import type { Ride } from '@smart-trainer/core/ride/schema';

interface ArchiveJob<Listed> {
  rides: readonly Listed[];
  format: RideFormat;
  load: (ride: Listed) => Promise<Ride>;
  write: (bytes: ExportedFile['bytes']) => void;
  onProgress: (done: number) => void;
  signal: AbortSignal;
}

export interface LeftOut<Listed> {
  ride: Listed;
  error: unknown;
}

/**
 * Writes a ZIP with one ride in memory at a time, and returns the rides that it had to leave out.
 * Only a failed `write` or the signal stops it, and then the ZIP is unfinished.
 */
export async function archiveRides<Listed>(job: ArchiveJob<Listed>): Promise<LeftOut<Listed>[]> {
  const { ZipWriter, writeRide } = await import('@smart-trainer/core/export/writers');
  const zip = new ZipWriter(job.write);
  const leftOut: LeftOut<Listed>[] = [];
  for (const [index, ride] of job.rides.entries()) {
    const file = await job
      .load(ride)
      .then((whole) => writeRide(whole, job.format))
      .catch((error: unknown) => void leftOut.push({ ride, error }));
    if (job.signal.aborted) return leftOut;
    if (file) zip.add(file);
    job.onProgress(index + 1);
  }
  zip.end();
  return leftOut;
}
