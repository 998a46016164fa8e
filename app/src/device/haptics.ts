import * as Haptics from 'expo-haptics'

const PATTERNS = {
  tick: () => Haptics.selectionAsync(),
  thump: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  slam: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>

export function haptic(pattern: keyof typeof PATTERNS): void {
  // Tablets have no motor, and no action should fail for want of a buzz.
  PATTERNS[pattern]().catch(() => undefined)
}
