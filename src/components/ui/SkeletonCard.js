import { View } from "react-native";

import { Card } from "./Card";

/** A card's outline while its content loads. `label` names that content for screen readers. */
export function SkeletonCard({ label }) {
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <View className="h-6 w-1/3 rounded-full bg-divider" />
      <View className="h-16 rounded-xl bg-divider opacity-60" />
      <View className="h-3 w-5/6 rounded-full bg-divider opacity-60" />
      <View className="h-3 w-1/2 rounded-full bg-divider opacity-60" />
    </Card>
  );
}
