import { editRequestSchema, generateRequestSchema } from '@smart-trainer/core/account/coach';
import type { RequestHandler } from 'express';
import { getFreeEditsUsed } from '../models/credits';
import { findProfile } from '../models/profiles';
import { editWorkout, generateWorkout } from '../services/coaching';
import { parse } from '../validation';
import { owned } from './owned';
import { fieldsOf, idOf } from './request';

export const generate: RequestHandler = async (req, res) => {
  const profile = await findProfile(req.context.db, req.userId);
  const request = parse(generateRequestSchema, {
    prompt: '',
    focus: profile?.focus,
    minutes: profile?.defaultMinutes,
    tier: 'free',
    ...fieldsOf(req),
  });
  const reply = await generateWorkout(req.context, req.userId, request);
  res.json({ ...reply, workout: owned(req, reply.workout) });
};

export const edit: RequestHandler = async (req, res) => {
  const reply = await editWorkout(req.context, req.userId, parse(editRequestSchema, fieldsOf(req)));
  res.json({ ...reply, workout: owned(req, reply.workout) });
};

export const countFreeEdits: RequestHandler = async (req, res) => {
  res.json({ freeEditsUsed: await getFreeEditsUsed(req.context.db, req.userId, idOf(req)) });
};
