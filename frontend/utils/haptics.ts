import * as Haptics from 'expo-haptics';

// A device without a motor refuses; that is no fault worth showing.
const ignoreRefusal = () => {};

export const tapHaptic = () => void Haptics.selectionAsync().catch(ignoreRefusal);

/** Strong enough to notice through a handlebar mount. */
export const cueHaptic = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreRefusal);
