import { clsx } from "clsx";
import { View } from "react-native";

import { AppText } from "./AppText";

/** Two airline-reported values on a line. When space runs out, `secondary` wraps as a whole. */
export function CodeLine({ primary, secondary, className }) {
  return (
    <View className={clsx("flex-row flex-wrap gap-x-3", className)}>
      <AppText variant="codeSmall">{primary}</AppText>
      <AppText variant="codeSmall" tone="muted">
        {secondary}
      </AppText>
    </View>
  );
}
