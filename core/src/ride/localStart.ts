import type { Ride } from './schema';

export type RideStart = Pick<Ride, 'startedAt' | 'utcOffsetMin'>;

/** What the rider's clock read as the ride began, as an ISO time with no zone. */
export const localStart = ({ startedAt, utcOffsetMin }: RideStart) =>
  new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).toISOString().slice(0, -1);
