import { PROVIDER_NAMES, PROVIDERS, type Provider } from '@smart-trainer/core/account/uploads';
import type { Settings } from '../config/settings';
import type { Context } from '../context';
import { ApiFailure } from '../failures';
import type { ProviderClient } from './client';
import { createStravaClient } from './strava';
import { createWahooClient } from './wahoo';

/** A provider without a client id is not offered. */
export type Providers = Record<Provider, ProviderClient | undefined>;

export type ProviderContext = Pick<Context, 'db' | 'keys' | 'log' | 'now' | 'providers'>;

const credentials = (clientId?: string, clientSecret?: string) =>
  clientId && clientSecret ? { clientId, clientSecret } : undefined;

export function createProviders(settings: Settings, now: () => Date): Providers {
  const strava = credentials(settings.STRAVA_CLIENT_ID, settings.STRAVA_CLIENT_SECRET);
  const wahoo = credentials(settings.WAHOO_CLIENT_ID, settings.WAHOO_CLIENT_SECRET);
  const stravaUrls = { oauthUrl: settings.STRAVA_OAUTH_URL, apiUrl: settings.STRAVA_API_URL };
  return {
    strava: strava && createStravaClient({ ...strava, ...stravaUrls }, now),
    wahoo: wahoo && createWahooClient({ ...wahoo, apiUrl: settings.WAHOO_API_URL }, now),
  };
}

export const offered = (providers: Providers) => PROVIDERS.filter((name) => providers[name]);

export function clientFor({ providers }: ProviderContext, provider: Provider) {
  const client = providers[provider];
  if (client) return client;
  throw new ApiFailure('not_set_up', `${PROVIDER_NAMES[provider]} is not set up on this server.`);
}
