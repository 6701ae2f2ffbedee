import cors from 'cors';
import express from 'express';
import type { Context } from './context';
import { answerFailure, noSuchRoute } from './middleware/errors';
import { logRequest } from './middleware/requestLog';
import { apiPolicy, securityHeaders } from './middleware/securityHeaders';
import { api } from './routes/api';
import { webApp } from './routes/webApp';

export function createApp(context: Context, webDir?: string) {
  const { TRUST_PROXY, CORS_ORIGINS } = context.settings;
  // API replies are never cached, so an ETag would be a wasted digest of every one.
  const app = express().set('trust proxy', TRUST_PROXY).set('etag', false);
  app.request.context = context;

  app.use(logRequest, securityHeaders(context.publicUrl));
  app.use('/api', apiPolicy);
  app.use('/api', cors({ origin: CORS_ORIGINS, exposedHeaders: ['Content-Disposition'] }), api);
  if (webDir) app.use(webApp(webDir));
  return app.use(noSuchRoute, answerFailure);
}
