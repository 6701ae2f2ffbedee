import { PROVIDER_NAMES } from '@smart-trainer/core/account/uploads';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import type { RequestHandler } from 'express';
import type { Db } from '../database/database';
import { ApiFailure, found } from '../failures';
import { findConnection } from '../models/connections';
import { findRide, findRideOverview, markRidesChanged } from '../models/rides';
import { addUpload, findUpload, queueAgain, type UploadFile } from '../models/uploads';
import { withAccount } from '../models/users';
import { clientFor } from '../providers/providers';
import { idOf, providerOf } from './request';

async function fileOf(db: Db, userId: string, rideId: string): Promise<UploadFile> {
  const ride = found(await findRide(db, userId, rideId), 'ride');
  const { name, bytes } = await rideFile(ride, 'fit');
  return { file: bytes, labels: { fileName: name, title: ride.workout?.name ?? null } };
}

/** Starts an upload or retries a failed one. Asking again while it runs, or after, changes nothing. */
export const postUpload: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const provider = providerOf(req);
  const ride = found(await findRideOverview(context.db, userId, idOf(req)), 'ride');
  if (ride.simulated) {
    throw new ApiFailure('simulated', 'A ride recorded with demo devices cannot be uploaded.');
  }
  clientFor(context, provider);

  const key = { userId, rideId: ride.id, target: provider };
  const isFirst = !ride.uploads.some(({ target }) => target === provider);
  const file = isFirst && (await fileOf(context.db, userId, ride.id));
  const upload = await withAccount(context.db, userId, async (tx) => {
    if (!(await findConnection(tx, { userId, provider }))) {
      throw new ApiFailure('not_connected', `Connect ${PROVIDER_NAMES[provider]} first.`);
    }
    const held = await findUpload(tx, key);
    if (held && held.status !== 'failed') return held;
    await (file && !held
      ? addUpload(tx, key, file, context.now())
      : queueAgain(tx, key, context.now()));
    await markRidesChanged(tx, userId, [ride.id]);
    return findUpload(tx, key);
  });
  res.json(upload);
  void context.uploadWorker.wake();
};
