import { pino, type Logger } from 'pino';
import { createApp } from './app';
import { deriveKeys } from './auth/keys';
import { createLimits } from './auth/limits';
import type { Coach } from './coach/coach';
import { createCoach } from './coach/createCoach';
import { loadSecret } from './config/secret';
import type { Settings } from './config/settings';
import type { Context } from './context';
import type { Database } from './database/database';
import { listen } from './listener';
import { createProviders } from './providers/providers';
import { startUploadWorker } from './providers/uploadWorker';

const SHUTDOWN_GRACE_MS = 8000;

export interface ServerParts {
  openDatabase(): Promise<Database>;
  webDir?: string;
  coach?: Coach;
  log?: Logger;
  now?: () => Date;
}

const coachFor = ({ COACH_URL: url, COACH_MODEL: model, COACH_API_KEY: apiKey }: Settings) =>
  createCoach(url && model ? { url, model, apiKey } : undefined);

export async function startServer(settings: Settings, parts: ServerParts) {
  const listener = await listen(settings.HOST, settings.PORT);
  const database = await parts.openDatabase().catch(async (error: unknown) => {
    await listener.close(0);
    throw error;
  });
  const now = parts.now ?? (() => new Date());
  const shared = {
    settings,
    publicUrl: settings.PUBLIC_URL ?? listener.url,
    db: database.db,
    keys: deriveKeys(await loadSecret(settings)),
    limits: createLimits(database, settings.AUTH_PER_MINUTE),
    coach: parts.coach ?? coachFor(settings),
    log: parts.log ?? pino({ level: settings.LOG_LEVEL, timestamp: pino.stdTimeFunctions.isoTime }),
    providers: createProviders(settings, now),
    now,
  };
  const context: Context = { ...shared, uploadWorker: startUploadWorker(shared) };
  listener.serve(createApp(context, parts.webDir));

  return {
    url: listener.url,
    context,
    async close(graceMs = SHUTDOWN_GRACE_MS) {
      await Promise.all([listener.close(graceMs), context.uploadWorker.stop()]);
      await database.close();
    },
  };
}
