import { View } from "react-native";

import { AppText } from "./AppText";
import { SplitRow } from "./SplitRow";

/** A named fact in a card: `children` is its value, and `detail` a line of explanation below. */
export function DetailRow({ title, detail, children }) {
  return (
    <View accessible className="gap-0.5">
      <SplitRow>
        <AppText variant="strong" className="grow basis-28">
          {title}
        </AppText>
        {children}
      </SplitRow>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </View>
  );
}

export function Rating({ label, tone }) {
  return (
    <AppText variant="status" tone={tone}>
      {label}
    </AppText>
  );
}
