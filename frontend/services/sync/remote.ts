import type { Changes } from '@smart-trainer/core/account/replies';
import type { Ride, RideOverview } from '@smart-trainer/core/ride/schema';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { EditedTable, Tables } from '../deviceStore/tables';

const PAGE_TIMEOUT_MS = 60_000;

/** Enough for a ride's samples at about 100 kbit/s. */
const rideTimeoutMs = (seconds: number) => 20_000 + seconds * 8;

/** The server as sync sees it. Once `signal` aborts, nothing more is sent. */
export function createRemote(api: AxiosInstance, signal: AbortSignal) {
  const call = async <Reply>(request: AxiosRequestConfig) =>
    (await api.request<Reply>({ ...request, signal })).data;

  return {
    changes: (since?: string) =>
      call<Changes>({ url: '/sync', params: { since }, timeout: PAGE_TIMEOUT_MS }),

    put: (table: EditedTable, id: string, data: Tables[EditedTable]) =>
      call({
        method: 'put',
        url: table === 'profile' ? '/profile' : `/${table}/${id}`,
        data,
      }),

    postRide: (ride: Ride) =>
      call({
        method: 'post',
        url: '/rides',
        data: ride,
        timeout: rideTimeoutMs(ride.samples.length),
      }),

    async ride(id: string, seconds = 0): Promise<Ride> {
      const { summary, uploads, ...ride } = await call<Ride & RideOverview>({
        url: `/rides/${encodeURIComponent(id)}`,
        timeout: rideTimeoutMs(seconds),
      });
      return ride;
    },
  };
}

export type Remote = ReturnType<typeof createRemote>;
