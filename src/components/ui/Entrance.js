import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useTweenedValue } from "../../hooks/useTweenedValue";

const DURATION_MS = 260;
const START_OFFSET_Y = 10;

/** The app's one entrance motion: `children` rise and fade in on mount. */
export function Entrance({ children }) {
  const progress = useTweenedValue(1, DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET_Y }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
