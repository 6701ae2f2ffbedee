import type { RideFormat } from '@smart-trainer/core/export/formats';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import type { RequestHandler } from 'express';
import pLimit from 'p-limit';
import { found } from '../failures';
import { findProfile } from '../models/profiles';
import { addRide, findRide, packRide } from '../models/rides';
import { owned } from './owned';
import { fieldsOf, idOf } from './request';
import { parseRide } from './rideInput';

/** Rides take turns at the processor, so that small requests get in between them. */
const inTurn = pLimit(1);

export const postRide: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const profile = await findProfile(context.db, userId);
  const ride = await inTurn(() => packRide(parseRide(fieldsOf(req), profile?.ftpWatts)));
  res.json(owned(req, await addRide(context.db, userId, ride)));
};

export const getRide: RequestHandler = async (req, res) => {
  res.json(owned(req, found(await findRide(req.context.db, req.userId, idOf(req)), 'ride')));
};

export const exportRide =
  (format: RideFormat): RequestHandler =>
  async (req, res) => {
    const ride = found(await findRide(req.context.db, req.userId, idOf(req)), 'ride');
    const { name, mimeType, bytes } = await rideFile(ride, format);
    res.attachment(name).type(mimeType).send(bytes);
  };
