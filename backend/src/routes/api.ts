import { RIDE_FORMATS } from '@smart-trainer/core/export/formats';
import compression from 'compression';
import { json, Router } from 'express';
import { deleteAccount, refresh, signIn, signOut, signUp } from '../controllers/auth';
import { purchase, showStanding } from '../controllers/billing';
import { getChanges, listPlan, listRides, listWorkouts } from '../controllers/changes';
import { countFreeEdits, edit, generate } from '../controllers/coach';
import {
  confirmInOtherBrowsers,
  deleteConnection,
  finishConnection,
  startConnection,
} from '../controllers/connections';
import { getHealth } from '../controllers/health';
import { deletePlanItem, putPlanItem } from '../controllers/plan';
import { getProfile, putProfile } from '../controllers/profile';
import { exportRide, getRide, postRide } from '../controllers/rides';
import { postUpload } from '../controllers/uploads';
import { deleteWorkout, getWorkout, putWorkout } from '../controllers/workouts';
import { limitByAddress, requireRider, requireToken } from '../middleware/access';
import { noSuchRoute } from '../middleware/errors';
import { confirmationPolicy } from '../middleware/securityHeaders';

const body = json({ limit: '256kb' });
const rideBody = json({ limit: '16mb' });

export const api = Router();

api.use(compression(), (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
});

api.get('/health', getHealth);
api.post('/auth/signup', limitByAddress, body, signUp);
api.post('/auth/signin', limitByAddress, body, signIn);
api.post('/auth/refresh', body, refresh);
api.post('/auth/signout', body, signOut);
// The provider sends the rider's browser here, so `state` stands in for a token.
api
  .route('/connections/:provider/callback')
  .get(confirmationPolicy, confirmInOtherBrowsers, finishConnection)
  .post(finishConnection);

api.use(requireToken);

// These find the rider themselves, with `requireAccount`.
api.get('/sync', getChanges);
api.get('/workouts', listWorkouts);
api.get('/plan', listPlan);
api.get('/rides', listRides);
api.get('/entitlement', showStanding);

// Everything below needs a rider, and a body is read only once the rider is known.
api.use(requireRider);

api.delete('/account', body, deleteAccount);
api.get('/profile', getProfile);
api.put('/profile', body, putProfile);

api.get('/workouts/:id', getWorkout);
api.put('/workouts/:id', body, putWorkout);
api.delete('/workouts/:id', deleteWorkout);

api.put('/plan/:id', body, putPlanItem);
api.delete('/plan/:id', deletePlanItem);

api.post('/rides', rideBody, postRide);
api.get('/rides/:id', getRide);
for (const format of RIDE_FORMATS) api.get(`/rides/:id/export.${format}`, exportRide(format));

api.post('/connections/:provider/start', body, startConnection);
api.delete('/connections/:provider', deleteConnection);
api.post('/rides/:id/upload/:provider', postUpload);

api.post('/coach/generate', body, generate);
api.post('/coach/edit', body, edit);
api.get('/coach/edits/:id', countFreeEdits);
api.post('/billing/purchase', body, purchase);

api.use(noSuchRoute);
