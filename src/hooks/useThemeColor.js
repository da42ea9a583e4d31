import { useCSSVariable } from "uniwind";

/** Returns the current value of a colour token, for components that take no `className`. */
export function useThemeColor(tokenName) {
  return useCSSVariable(`--color-${tokenName}`);
}
