import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  void HAPTICS[name]();
}
