import { clsx } from "clsx";
import { View } from "react-native";

import { AppText } from "./AppText";
import { TONE_CLASSES } from "./tones";

export function Chip({ label, tone }) {
  const { border, background } = TONE_CLASSES[tone];
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-1",
        border,
      )}
    >
      <View className={clsx("size-1.5 rounded-full", background)} />
      <AppText variant="status" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
