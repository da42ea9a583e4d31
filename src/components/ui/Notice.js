import { clsx } from "clsx";
import { useState } from "react";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";
import { TONE_CLASSES } from "./tones";

function RetryButton({ onRetry }) {
  const [isRetrying, setIsRetrying] = useState(false);

  async function handlePress() {
    if (isRetrying) return;
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  return <TextButton label={isRetrying ? "Trying again…" : "Try again"} onPress={handlePress} />;
}

/** An inline message. It has a "Try again" button when `onRetry` is given. */
export function Notice({ title, detail, tone, iconName = "alert-circle-outline", onRetry }) {
  useAnnouncement(title);
  return (
    <View
      role="alert"
      className={clsx(
        "flex-row gap-3 rounded-card border bg-sheet px-4 py-3",
        TONE_CLASSES[tone].border,
      )}
    >
      <Icon name={iconName} tone={tone} />
      <View className="flex-1 gap-2">
        <View accessible className="gap-0.5">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        {onRetry && <RetryButton onRetry={onRetry} />}
      </View>
    </View>
  );
}
