import { PHONE_ACCOUNT_URL } from '@smart-trainer/core/account/uploads';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: 'phone' | 'web' = 'phone';

/** Uses the system browser: Strava's sign-in with Google fails in an embedded one. */
export async function visitApprovalPage(url: string) {
  const result = await openAuthSessionAsync(url, PHONE_ACCOUNT_URL);
  if (result.type !== 'success') return;
  // Android also hands the link to the router; iOS gives it to this call alone.
  const params = Object.fromEntries(new URL(result.url).searchParams);
  router.navigate({ pathname: '/account', params });
}
