import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function playHaptic(kind: 'confirm' | 'alert'): void {
  const feedback =
    kind === 'confirm'
      ? impactAsync(ImpactFeedbackStyle.Medium)
      : notificationAsync(NotificationFeedbackType.Warning);
  // Rejects on hardware without a vibration motor.
  feedback.catch(() => undefined);
}
