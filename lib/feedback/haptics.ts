import * as Haptics from "expo-haptics";

const effects = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof effects;

export function haptic(effect: HapticEffect): void {
  // A device without a motor rejects, and there is nothing to do about that.
  effects[effect]().catch(() => undefined);
}
