import { clsx } from "clsx";
import { View } from "react-native";

import { TONE_CLASSES } from "./tones";

// The height of the line above the marker, which centres the marker on the first line of text.
const MARKER_OFFSET_CLASSES = { compact: "h-2.5", spacious: "h-6" };

/** One segment of a vertical timeline. The marker is filled when its event `isPast`. */
export function TimelineRail({ tone, isPast, isFirst, isLast, density }) {
  const { border, background } = TONE_CLASSES[tone];
  return (
    <View className="items-center">
      <View
        className={clsx("w-px", MARKER_OFFSET_CLASSES[density], !isFirst && "bg-bronze-faint")}
      />
      <View className={clsx("size-3.5 rounded-full border-2", border, isPast && background)} />
      <View className={clsx("w-px flex-1", !isLast && "bg-bronze-faint")} />
    </View>
  );
}

export function TimelineItem({ children, ...railProps }) {
  return (
    <View role="listitem" accessible className="flex-row gap-3">
      <TimelineRail {...railProps} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
