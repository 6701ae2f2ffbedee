import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'ride';

// A battery saver or an old browser may refuse. The ride is timed by the clock either way.
const ignoreRefusal = () => {};

/** Keeps the screen on until the returned function is called. */
export function holdScreen() {
  const activate = () => activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
  let activated = activate();
  // A browser drops the wake lock whenever the tab is hidden.
  const watcher = AppState.addEventListener('change', (state) => {
    if (state === 'active') activated = activate();
  });
  return () => {
    watcher.remove();
    void activated.then(() => deactivateKeepAwake(TAG)).catch(ignoreRefusal);
  };
}
