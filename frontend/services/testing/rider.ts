import { randomUUID } from 'node:crypto';
import type { ProfileSettings } from '@smart-trainer/core/account/profile';
import { client } from '../api';
import { saveProfile } from '../records';
import { signUp } from '../session';

/**
 * For screen tests: a new rider on the real data layer, whose network fails right after sign-up.
 * Pass null for one who has not been through Onboarding. End the test with `signOut()`.
 */
export async function signInOffline(settings: Partial<ProfileSettings> | null = {}) {
  const user = {
    id: randomUUID(),
    email: 'rider@example.com',
    createdAt: new Date().toISOString(),
  };
  jest
    .spyOn(client.unsigned, 'post')
    .mockResolvedValueOnce({ data: { accessToken: 'access', refreshToken: 'refresh', user } });
  await signUp({ email: user.email, password: 'correct horse' });
  if (settings) {
    await saveProfile({ ftpWatts: 250, focus: 'threshold', defaultMinutes: 60, ...settings });
  }
  return user;
}
