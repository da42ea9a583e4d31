import { View } from "react-native";

import { formatDate, getDeviceDate } from "../format/dates";
import { useNow } from "../state/hooks/useNow";
import { AppText } from "./ui/AppText";
import { Divider } from "./ui/Card";
import { SplitRow } from "./ui/SplitRow";

/** The top of a tab: the app's name and today's date, above `children`. */
export function TabHeader({ children }) {
  const now = useNow();
  return (
    <View className="gap-3 pt-5">
      <SplitRow>
        <AppText variant="label">Chocks</AppText>
        <AppText variant="label" tone="muted">
          {formatDate(getDeviceDate(now))}
        </AppText>
      </SplitRow>
      <Divider />
      <View className="gap-0.5 pt-1">{children}</View>
    </View>
  );
}
