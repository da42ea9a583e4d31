import * as Haptics from "expo-haptics";

export function playRefreshHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playDeleteHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
