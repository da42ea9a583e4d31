import { Pressable, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A borderless action. Its negative margin keeps the 44-point target from adding visible space. */
export function TextButton({ label, detail, iconName, tone = "bronze", role = "button", onPress }) {
  return (
    <Pressable
      role={role}
      onPress={onPress}
      className="-my-3 min-h-target flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      {iconName && <Icon name={iconName} tone={tone} size="small" />}
    </Pressable>
  );
}
