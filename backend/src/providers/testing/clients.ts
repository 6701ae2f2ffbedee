import { rideFile } from '@smart-trainer/core/export/rideFile';
import { aRide } from '@smart-trainer/core/testing/records';
import type { ActivityFile, ProviderClient } from '../client';

const CALLBACK = 'http://127.0.0.1/callback';

/** Follows one redirect, as a browser would, and tells where it leads. */
export async function redirectFrom(url: string | URL) {
  const reply = await fetch(url, { redirect: 'manual' });
  return new URL(reply.headers.get('Location')!);
}

export async function approve(client: ProviderClient) {
  const { searchParams } = await redirectFrom(client.authorizeUrl('some-state', CALLBACK));
  const scope = searchParams.get('scope') ?? undefined;
  return { code: searchParams.get('code')!, scope, redirectUri: CALLBACK };
}

export async function anActivityFile(title: string | null = null): Promise<ActivityFile> {
  const ride = aRide(300);
  const { name, bytes } = await rideFile(ride, 'fit');
  return { rideId: ride.id, title, fileName: name, bytes };
}

/** Sends a file and returns how the provider's processing ended. */
export async function sendAndCheck(client: ProviderClient, token: string, file: ActivityFile) {
  const progress = await client.send(token, file);
  return progress.state === 'processing' ? client.check(token, progress.ticket) : progress;
}
