import { Children, Fragment } from "react";
import { View } from "react-native";

export function Card(viewProps) {
  return (
    <View
      className="gap-3 rounded-card border border-divider bg-card p-4 shadow-card"
      {...viewProps}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** A card with a divider between each pair of children. */
export function DividedCard({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
