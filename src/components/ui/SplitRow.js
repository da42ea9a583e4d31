import { View } from "react-native";

/** Puts its children at opposite ends of a line, and stacks them when they do not fit. */
export function SplitRow(viewProps) {
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5"
      {...viewProps}
    />
  );
}
