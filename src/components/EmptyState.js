import { View } from "react-native";

import { ChocksMark } from "./ChocksMark";
import { AppText } from "./ui/AppText";
import { Button } from "./ui/Button";

export function EmptyState({ title, headingLevel, message, actionLabel, onAction }) {
  return (
    <View className="items-center gap-section px-3 py-16">
      <ChocksMark />
      <View className="max-w-full items-center gap-2">
        <AppText variant="heading" headingLevel={headingLevel} className="text-center">
          {title}
        </AppText>
        <AppText variant="reason" className="text-center">
          {message}
        </AppText>
      </View>
      <Button label={actionLabel} onPress={onAction} />
    </View>
  );
}
