import { View } from "react-native";

import { formatDate } from "../format/dates";
import { useToday } from "../hooks/useToday";
import { AppText } from "./ui/AppText";
import { Divider } from "./ui/Card";
import { SplitRow } from "./ui/SplitRow";

/** The top of a tab: the app's name and today's date, above `children`. */
export function TabHeader({ children }) {
  const today = useToday();
  return (
    <View className="gap-3 pt-5">
      <SplitRow>
        <AppText variant="label">Chocks</AppText>
        <AppText variant="label" tone="muted">
          {formatDate(today)}
        </AppText>
      </SplitRow>
      <Divider />
      <View className="gap-0.5 pt-1">{children}</View>
    </View>
  );
}
