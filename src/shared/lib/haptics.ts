import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays `effect` without waiting for it. A rejection, as on a phone with no motor, is ignored. */
export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
