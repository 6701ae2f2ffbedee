import { AxiosError, getAdapter, type AxiosAdapter, type AxiosResponse } from 'axios';

const http = getAdapter('http');

export const noAnswer = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

interface Call {
  send(): Promise<AxiosResponse>;
  /** Set once the server has dealt with it. */
  answer?: Promise<AxiosResponse>;
  finish(answer: Promise<AxiosResponse>): void;
}

const arrive = async (call: Call) => {
  const answer = call.send();
  await answer.catch(() => undefined);
  return { answer };
};

/**
 * A network in which nothing moves until the test says so. Each step waits until the device that
 * it touched has made its next call or finished, so a run repeats exactly.
 */
export function createNetwork() {
  const calls: Call[] = [];
  /** Requests that may reach the server late, or once more. */
  const strays: Call[] = [];
  let busy = 0;
  let onStill = () => {};

  const rest = () => --busy === 0 && onStill();
  const still = () => busy > 0 && new Promise<void>((resolve) => (onStill = resolve));

  async function finish(call: Call, answer: Promise<AxiosResponse>) {
    calls.splice(calls.indexOf(call), 1);
    busy++;
    call.finish(answer);
    await still();
  }

  const transport: AxiosAdapter = (request) =>
    new Promise((resolve) => {
      const sent = { ...request, headers: request.headers.concat() };
      const call = { send: () => http(sent), finish: resolve };
      calls.push(call);
      strays.push(call);
      rest();
    });

  const pick = (from: Call[], choice: number) => from[choice % from.length];

  return {
    transport,
    isEmpty: () => calls.length === 0,

    /** Lets work that makes one call at a time run up to its first. */
    async start(work: () => Promise<unknown>) {
      busy++;
      void work().finally(rest);
      await still();
    },

    /** Carries a request to the server, or its answer back. */
    async advance(choice: number) {
      const call = pick(calls, choice);
      if (call?.answer) await finish(call, call.answer);
      else if (call) Object.assign(call, await arrive(call));
    },

    /** Loses a request, or its answer if the server has already dealt with it. */
    async lose(choice: number) {
      const call = pick(calls, choice);
      if (call) await finish(call, Promise.reject(noAnswer()));
    },

    async replay(choice: number) {
      const call = pick(strays, choice);
      if (call) await arrive(call);
    },
  };
}

/** An answer that the test makes up, as the server or a proxy in front of it might give. */
export function answerWith(status: number, body: object | string) {
  const isPage = typeof body === 'string';
  const data = isPage ? body : JSON.stringify(body);
  const headers = { 'content-type': isPage ? 'text/html' : 'application/json' };
  const response = { status, data, headers } as unknown as AxiosResponse;
  return async () => {
    if (status < 300) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, undefined, null, response);
  };
}

/** Holds back the server's next answer until `release`. */
export function holdAnswer() {
  let onAnswered!: () => void;
  let release!: () => void;
  const answered = new Promise<void>((resolve) => (onAnswered = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const meddler = (send: () => Promise<AxiosResponse>) =>
    send().finally(() => {
      onAnswered();
      return released;
    });
  return { meddler, answered, release };
}
