import { View } from "react-native";

import { AppText } from "../ui/AppText";

export function OddsFigure({ percent, caption, tone }) {
  return (
    <View className="items-end">
      <AppText variant="heading" tone={tone}>
        {percent}%
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {caption}
      </AppText>
    </View>
  );
}
