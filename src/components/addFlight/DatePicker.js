import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, Pressable, View } from "react-native";

import { formatLongDate, getDeviceDate, getDeviceNoon } from "../../format/dates";
import { useThemeColor } from "../../hooks/useThemeColor";
import { useClockSettings } from "../../state/hooks/useClockSettings";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

/** The system calendar: a dialog on Android, inline on iOS. All dates are "YYYY-MM-DD". */
export function DatePicker({ label, value, minDate, maxDate, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const accentColor = useThemeColor("bronze");
  const { timeZone } = useClockSettings();
  const pickerProps = {
    mode: "date",
    value: getDeviceNoon(value, timeZone),
    minimumDate: getDeviceNoon(minDate, timeZone),
    maximumDate: getDeviceNoon(maxDate, timeZone),
    onValueChange: (_event, date) => onChange(getDeviceDate(date.getTime(), timeZone)),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <View className="rounded-card border border-outline bg-sheet">
      <Pressable
        role="button"
        aria-label={`${label}, ${formatLongDate(value)}`}
        accessibilityHint="Opens a calendar"
        onPress={handlePress}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        <AppText className="flex-1">{formatLongDate(value)}</AppText>
        <Icon name={isExpanded ? "chevron-up" : "calendar-outline"} tone="bronze" />
      </Pressable>
      {isExpanded && (
        <View className="items-center">
          <DateTimePicker {...pickerProps} display="inline" accentColor={accentColor} />
        </View>
      )}
    </View>
  );
}
