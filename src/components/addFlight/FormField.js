import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../ui/AppText";

/** A labelled input. `errorMessage` is `{ title, detail }`, or undefined when the input is valid. */
export function FormField({ label, hint, errorMessage, children }) {
  useAnnouncement(errorMessage?.title);
  return (
    <View className="gap-2">
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <View role="alert" accessible>
          <AppText variant="captionStrong" tone="bad">
            {errorMessage.title}
          </AppText>
          <AppText variant="caption">{errorMessage.detail}</AppText>
        </View>
      ) : (
        <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}
