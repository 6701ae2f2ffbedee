export const PROVIDERS = ['strava', 'wahoo'] as const;
export type Provider = (typeof PROVIDERS)[number];

export interface Upload {
  target: Provider;
  status: 'pending' | 'uploading' | 'done' | 'failed';
  remoteId: string | null;
  error: string | null;
  /** Why it failed. `reconnect` means that the provider no longer accepts the rider's grant. */
  code: string | null;
}

/** `unavailable` means that this server has no client id for the provider. */
export type ConnectionStatus = 'unavailable' | 'disconnected' | 'connected' | 'reconnect';
export type Connections = Record<Provider, ConnectionStatus>;

export const PROVIDER_NAMES: Record<Provider, string> = { strava: 'Strava', wahoo: 'Wahoo' };

export const isUnderWay = ({ status }: Pick<Upload, 'status'>) =>
  status === 'pending' || status === 'uploading';

/** How a visit to a provider's approval page ended. The browser brings it back to Account. */
export const CONNECT_OUTCOMES = [
  'connected',
  'denied',
  'missing_scope',
  'expired',
  'too_many_tokens',
  'misconfigured',
  'failed',
] as const;
export type ConnectOutcome = (typeof CONNECT_OUTCOMES)[number];

/** Account in the phone app, under the `scheme` of its `app.json`. */
export const PHONE_ACCOUNT_URL = 'smarttrainercycling://account';
