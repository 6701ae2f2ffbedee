import type { RideFormat } from '@smart-trainer/core/export/formats';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import { rideSchema } from '@smart-trainer/core/ride/schema';
import type { RequestHandler } from 'express';
import { found } from '../failures';
import { addRide, findRide } from '../models/rides';
import { fieldsOf, idOf, parse } from '../validation';
import { owned } from './owned';

export const postRide: RequestHandler = async (req, res) => {
  res.json(owned(req, await addRide(req.context.db, req.userId, parse(rideSchema, fieldsOf(req)))));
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
