import type { SignInReply, TokenPair } from '@smart-trainer/core/account/auth';
import type { Failure } from '@smart-trainer/core/account/replies';
import { AxiosError, create, getAdapter, isAxiosError, type AxiosAdapter } from 'axios';
import { ApiError, FOREIGN_ANSWER, hasStatus } from './ApiError';

const TIMEOUT_MS = 15_000;

/** Where the session outlives the app. Every tab of a browser shares it. */
export interface Vault {
  read(): Promise<SignInReply | null>;
  write(session: SignInReply | null): Promise<void>;
}

interface ClientOptions {
  baseURL: string;
  vault: Vault;
  /** The server no longer accepts the session. */
  onExpired(): void;
  /** Whether the latest call reached the server. */
  onContact(reached: boolean): void;
  transport?: AxiosAdapter;
}

function toApiError({ response, code, message }: AxiosError<Partial<Failure> | null>) {
  if (response) {
    const { status, data } = response;
    return new ApiError(status, data?.code ?? FOREIGN_ANSWER, data?.message ?? message);
  }
  const timedOut = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
  return new ApiError(0, timedOut ? 'timeout' : 'offline', message);
}

/** An axios instance that signs its calls, renews its token on a 401 and fails with `ApiError`. */
export function createClient(options: ClientOptions) {
  const { baseURL, vault, transport = getAdapter(['xhr', 'http']) } = options;
  /** `vaulted` is the refresh token that the vault held when this tab last looked or wrote. */
  type SignedIn = { tokens: SignInReply; vaulted: string; renewal?: Promise<void> };
  let signedIn: SignedIn | null = null;

  const send: AxiosAdapter = async (request) => {
    try {
      const response = await transport(request);
      // The API never answers with a page. A hotel's sign-in portal does.
      if (String(response.headers['content-type']).includes('html')) {
        throw new AxiosError('A web page answered in place of the server');
      }
      options.onContact(true);
      return response;
    } catch (error) {
      if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
      // An adapter's body is still text: axios parses it later, and only for its own errors.
      if (error.response) error.response.data = parseFailure(error.response.data);
      const failure = toApiError(error);
      if (failure.code !== 'timeout') options.onContact(failure.status !== 0);
      throw failure;
    }
  };

  const unsigned = create({ baseURL, timeout: TIMEOUT_MS, adapter: send });

  /** Takes over tokens that another tab has renewed, and says whether there were any. */
  async function adoptVaulted(session: SignedIn) {
    const stored = await vault.read().catch(() => null);
    const isNew =
      stored?.user.id === session.tokens.user.id && stored.refreshToken !== session.vaulted;
    if (isNew) Object.assign(session, { tokens: stored, vaulted: stored.refreshToken });
    return isNew;
  }

  async function keepInVault(session: SignedIn) {
    const { tokens } = session;
    // A late reply must not undo a sign-out or a newer renewal, in this tab or another.
    const stored = await vault.read().catch(() => ({ refreshToken: session.vaulted }));
    if (session !== signedIn || stored?.refreshToken !== session.vaulted) return;
    await vault.write(tokens);
    session.vaulted = tokens.refreshToken;
  }

  async function renew(session: SignedIn): Promise<void> {
    await adoptVaulted(session);
    try {
      const { refreshToken } = session.tokens;
      const { data } = await unsigned.post<TokenPair>('/auth/refresh', { refreshToken });
      session.tokens = { ...session.tokens, ...data };
    } catch (error) {
      if (!hasStatus(error, 401) || error.code === FOREIGN_ANSWER) throw error;
      if (await adoptVaulted(session)) return;
      if (session === signedIn) options.onExpired();
      throw error;
    }
    // The new tokens work from memory even if they cannot be stored.
    await keepInVault(session).catch(() => undefined);
  }

  const sendSigned: AxiosAdapter = async (request) => {
    // A call stays with the rider who made it, whoever signs in before its retry.
    const session = signedIn;
    if (!session) throw new ApiError(401, 'signed_out', 'Nobody is signed in');
    const attempt = () => {
      request.headers.setAuthorization(`Bearer ${session.tokens.accessToken}`);
      return send(request);
    };
    const { accessToken } = session.tokens;
    try {
      return await attempt();
    } catch (error) {
      if (!hasStatus(error, 401) || session !== signedIn) throw error;
      if (accessToken === session.tokens.accessToken) {
        await (session.renewal ??= renew(session).finally(() => delete session.renewal));
      }
      return attempt();
    }
  };

  return {
    api: create({ baseURL, timeout: TIMEOUT_MS, adapter: sendSigned }),
    /** For the calls that start and end a session. */
    unsigned,
    tokens: () => signedIn?.tokens ?? null,
    signAs(tokens: SignInReply | null) {
      signedIn = tokens && { tokens, vaulted: tokens.refreshToken };
    },
  };
}

function parseFailure(body: unknown): unknown {
  try {
    return JSON.parse(String(body));
  } catch {
    return null;
  }
}
