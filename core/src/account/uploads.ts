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
