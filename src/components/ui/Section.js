import { View } from "react-native";

import { AppText } from "./AppText";

export function SectionHeading({ title, note }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <AppText variant="label" headingLevel={2}>
        {title}
      </AppText>
      <View className="h-px grow bg-divider" />
      {note && (
        <AppText variant="captionStrong" tone="watch">
          {note}
        </AppText>
      )}
    </View>
  );
}

export function Section({ title, note, children }) {
  return (
    <View role="region" aria-label={title} className="gap-3">
      <SectionHeading title={title} note={note} />
      {children}
    </View>
  );
}
