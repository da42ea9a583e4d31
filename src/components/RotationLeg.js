import { clsx } from "clsx";
import { Text, View } from "react-native";

import { describeLateness, describeStatus } from "../format/status";
import { joinDetails } from "../format/text";
import { formatTimeRange } from "../format/times";
import { AppText } from "./ui/AppText";
import { CodeLine } from "./ui/CodeLine";
import { Rating } from "./ui/DetailRow";
import { SplitRow } from "./ui/SplitRow";
import { TimelineItem } from "./ui/TimelineItem";

export function RotationLeg({ leg, clockOptions, isFirst, isLast }) {
  const { label, tone } = describeStatus(leg);
  const timeRange = formatTimeRange(leg.dep, leg.arr, clockOptions).join(" – ");
  const caption = joinDetails([
    `${leg.fromCity ?? leg.from} to ${leg.toCity ?? leg.to}`,
    describeLateness(leg),
  ]);

  return (
    <TimelineItem
      tone={tone}
      isPast={leg.status === "arrived"}
      isFirst={isFirst}
      isLast={isLast}
      density="spacious"
    >
      <View
        className={clsx(
          "gap-1 rounded-card border p-4",
          leg.isTrackedLeg ? "border-bronze bg-sheet" : "border-transparent",
        )}
      >
        <SplitRow>
          <AppText variant="heading">
            {/* Fraunces has no arrow glyph. */}
            {leg.from} <Text className="font-sans">→</Text> {leg.to}
          </AppText>
          <Rating label={label} tone={tone} />
        </SplitRow>
        <CodeLine primary={leg.code} secondary={timeRange} />
        <AppText variant="caption">{caption}</AppText>
        {leg.isTrackedLeg && (
          <AppText variant="label" className="mt-1.5">
            Your flight
          </AppText>
        )}
      </View>
    </TimelineItem>
  );
}
