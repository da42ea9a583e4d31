import { clsx } from "clsx";
import { Text } from "react-native";

import { NO_BREAK_SPACE } from "../../format/text";
import { AppText } from "./AppText";

/** A result of `formatTime` with large digits. It is struck through when it `isVoid`. */
export function LargeTime({ time, isVoid = false, className }) {
  const [digits, ...suffixes] = time.split(NO_BREAK_SPACE);
  return (
    <AppText variant="codeLarge" tone={isVoid ? "muted" : "ink"} className={className}>
      <Text className={clsx(isVoid && "line-through")}>{digits}</Text>
      {suffixes.length > 0 && <Text className="text-suffix"> {suffixes.join(" ")}</Text>}
    </AppText>
  );
}
