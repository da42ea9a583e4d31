import { ActivityIndicator } from "react-native";

import { useThemeColor } from "../../hooks/useThemeColor";

/** A decorative spinner. The control that contains it sets `aria-busy`. */
export function Spinner({ tone }) {
  const color = useThemeColor(tone);
  return <ActivityIndicator color={color} aria-hidden />;
}
