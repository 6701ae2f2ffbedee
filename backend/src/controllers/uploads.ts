import { PROVIDER_NAMES } from '@smart-trainer/core/account/uploads';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import type { RequestHandler } from 'express';
import { ApiFailure, found } from '../failures';
import { findConnection } from '../models/connections';
import { findRide, markRideChanged } from '../models/rides';
import { findUpload, queueUpload } from '../models/uploads';
import { withAccount } from '../models/users';
import { clientFor } from '../providers/providers';
import { idOf, providerOf } from '../validation';

/** Starts an upload or retries a failed one. Asking again while it runs, or after, changes nothing. */
export const postUpload: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const provider = providerOf(req);
  const ride = found(await findRide(context.db, userId, idOf(req)), 'ride');
  if (ride.simulated) {
    throw new ApiFailure('simulated', 'A ride recorded with demo devices cannot be uploaded.');
  }
  clientFor(context, provider);

  const key = { userId, rideId: ride.id, target: provider };
  const { name: fileName, bytes: file } = await rideFile(ride, 'fit');
  const labels = { fileName, title: ride.workout?.name ?? null };
  const upload = await withAccount(context.db, userId, async (tx) => {
    if (!(await findConnection(tx, { userId, provider }))) {
      throw new ApiFailure('not_connected', `Connect ${PROVIDER_NAMES[provider]} first.`);
    }
    await queueUpload(tx, { ...key, labels, file }, context.now());
    await markRideChanged(tx, userId, ride.id);
    return findUpload(tx, key);
  });
  res.json(upload);
  void context.uploadWorker.wake();
};
