import { PROVIDER_NAMES, type Provider } from '@smart-trainer/core/account/uploads';
import type { ProviderError, Trouble } from './client';

type Wording = (provider: string, detail: string) => string;

const reconnect: Wording = (provider) =>
  `${provider} no longer accepts uploads from this app. Reconnect ${provider}, then retry.`;

const FAILURES: Record<Trouble, Wording> = {
  stale_token: reconnect,
  reconnect,
  too_many_tokens: (provider) =>
    `${provider} holds too many old sign-ins. Remove this app in your ${provider} settings, then reconnect.`,
  misconfigured: (provider, detail) =>
    `${provider} refused this server's app registration (${detail}). Tell whoever runs the server.`,
  rate_limited: (provider) =>
    `${provider} is limiting uploads just now. This one will go on by itself when the limit ends.`,
  unreachable: (provider, detail) => `${provider} could not be reached (${detail}).`,
  rejected: (provider, detail) => `${provider} did not accept the ride: ${detail}`,
};

/** What a rider reads under an upload. */
export const failureText = (provider: Provider, { trouble, message }: ProviderError) =>
  FAILURES[trouble](PROVIDER_NAMES[provider], message);
