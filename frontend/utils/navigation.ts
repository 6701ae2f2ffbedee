import { router, type Href } from 'expo-router';

/** After a reload there is nothing to go back to, so each screen names its parent. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
