export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Grant extends Tokens {
  expiresInSec: number;
}

export interface Approval {
  code: string;
  redirectUri: string;
  /** What the callback said was granted, if it said. */
  scope?: string;
}

export interface ActivityFile {
  rideId: string;
  title: string | null;
  fileName: string;
  bytes: Uint8Array;
}

/** A duplicate is `done`, though the provider may not say which activity it matched. */
export type Progress =
  | { state: 'processing'; ticket: string }
  | { state: 'done'; remoteId: string | null }
  | { state: 'rejected'; reason: string };

/** Every call throws `ProviderError` and nothing else. */
export interface ProviderClient {
  /** The wait before the first look at an upload. Later waits double. */
  firstCheckSec: number;
  authorizeUrl(state: string, redirectUri: string): string;
  exchange(approval: Approval): Promise<Grant & { mayUpload: boolean }>;
  refresh(refreshToken: string): Promise<Grant>;
  revoke(tokens: Tokens): Promise<void>;
  send(accessToken: string, file: ActivityFile): Promise<Progress>;
  check(accessToken: string, ticket: string): Promise<Progress>;
}

export type Trouble =
  /** The access token was refused. A refresh may help. */
  | 'stale_token'
  /** Only a new approval by the rider can help. */
  | 'reconnect'
  /** Wahoo's cap on live tokens, which the rider has to clear at Wahoo before reconnecting. */
  | 'too_many_tokens'
  /** The operator's client id, secret or standing with the provider is at fault. */
  | 'misconfigured'
  | 'rate_limited'
  | 'unreachable'
  | 'rejected';

/** Holds no request and no token, so it is safe to log and to show. */
export class ProviderError extends Error {
  constructor(
    readonly trouble: Trouble,
    detail: string,
    /** When a rate limit ends. */
    readonly retryAt?: Date,
  ) {
    super(detail);
  }
}

export const isTrouble = (error: unknown, ...troubles: Trouble[]): error is ProviderError =>
  error instanceof ProviderError && troubles.includes(error.trouble);
