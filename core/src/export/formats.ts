import type { Workout } from '../workout/schema';

export const RIDE_FORMATS = ['fit', 'tcx'] as const;
export type RideFormat = (typeof RIDE_FORMATS)[number];

export const MIME_TYPES = {
  fit: 'application/vnd.ant.fit',
  tcx: 'application/vnd.garmin.tcx+xml',
  zip: 'application/zip',
} as const;

export type ExportableWorkout = Pick<Workout, 'id' | 'name' | 'intervals' | 'updatedAt'>;

export interface ExportedFile {
  /** Only lower-case ASCII letters, digits, hyphens and one dot: safe in any path or header. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/**
 * How the files name their author. The version is that of the files' layout, not of a release, so
 * that an app and a server of different releases still write the same bytes.
 */
export const AUTHOR = { name: 'Smart Trainer Cycling', major: 1, minor: 0 } as const;
