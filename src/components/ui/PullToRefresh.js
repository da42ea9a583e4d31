import { useState } from "react";
import { RefreshControl } from "react-native";

import { playRefreshHaptic } from "../../haptics";
import { useThemeColor } from "../../hooks/useThemeColor";

/**
 * A scroll view's `refreshControl`. It spins only for a pull, never for a timed refresh.
 * `injectedProps` are the style and children that ScrollView adds on Android and the web.
 */
export function PullToRefresh({ onRefresh, ...injectedProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const spinnerColor = useThemeColor("bronze");
  const backgroundColor = useThemeColor("sheet");

  async function handleRefresh() {
    playRefreshHaptic();
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={spinnerColor}
      colors={[spinnerColor]}
      progressBackgroundColor={backgroundColor}
      {...injectedProps}
    />
  );
}
