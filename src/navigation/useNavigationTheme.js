import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColorScheme } from "react-native";

import { useThemeColor } from "../hooks/useThemeColor";

export function useNavigationTheme() {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const background = useThemeColor("paper");
  const primary = useThemeColor("bronze");
  const text = useThemeColor("ink");
  const border = useThemeColor("divider");

  return useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: background, primary, text, border },
    }),
    [baseTheme, background, primary, text, border],
  );
}
