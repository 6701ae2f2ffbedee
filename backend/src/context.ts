import type { Logger } from 'pino';
import type { Limits } from './auth/limits';
import type { Keys } from './auth/keys';
import type { Coach } from './coach/coach';
import type { Settings } from './config/settings';
import type { Db } from './database/database';
import type { Providers } from './providers/providers';
import type { UploadWorker } from './providers/uploadWorker';

/** All that a running server is made of. Nothing is global, so tests run several side by side. */
export interface Context {
  settings: Settings;
  /** Where riders and providers reach this server, with no trailing slash. */
  publicUrl: string;
  db: Db;
  keys: Keys;
  limits: Limits;
  coach: Coach;
  providers: Providers;
  uploadWorker: UploadWorker;
  log: Logger;
  now: () => Date;
}

declare module 'express-serve-static-core' {
  interface Request {
    context: Context;
    /** Set by `requireToken`. */
    sessionId: string;
    /** Set by `requireRider` or `requireAccount`. */
    userId: string;
  }
}
