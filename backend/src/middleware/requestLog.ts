import type { RequestHandler } from 'express';

/** One JSON line per request. The query is left out, because a provider's callback has a code in it. */
export const logRequest: RequestHandler = (req, res, next) => {
  const start = performance.now();
  const { method, path } = req;
  res.on('finish', () => {
    const ms = Math.round(performance.now() - start);
    req.context.log.info({ method, path, status: res.statusCode, ms, userId: req.userId });
  });
  next();
};
