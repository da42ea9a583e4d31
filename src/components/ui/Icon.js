import Ionicons from "@expo/vector-icons/Ionicons";

import { useThemeColor } from "../../hooks/useThemeColor";

const ICON_SIZES = { small: 18, medium: 22 };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, tone = "ink", size = "medium" }) {
  const color = useThemeColor(tone);
  return <Ionicons name={name} size={ICON_SIZES[size]} color={color} aria-hidden />;
}
