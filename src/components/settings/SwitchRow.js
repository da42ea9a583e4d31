import { clsx } from "clsx";
import { Platform, Pressable, Switch, View } from "react-native";

import { useThemeColor } from "../../hooks/useThemeColor";
import { AppText } from "../ui/AppText";

export function SwitchRow({ label, detail, value, disabled, onChange }) {
  const onColor = useThemeColor("bronze");
  const offColor = useThemeColor("outline");
  const thumbColor = useThemeColor("thumb");

  return (
    <View className="flex-row items-center">
      {/* The label extends the switch's touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-target flex-1 justify-center gap-0.5 pr-3 active:opacity-60"
      >
        <AppText variant="strong" tone={disabled ? "muted" : "ink"}>
          {label}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: onColor, false: offColor }}
        thumbColor={thumbColor}
        ios_backgroundColor={offColor}
        className={clsx("web:h-6", disabled && "web:opacity-40")}
        {...Platform.select({ web: { activeThumbColor: thumbColor } })}
      />
    </View>
  );
}
