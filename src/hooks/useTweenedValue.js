import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

/** Returns a shared value that eases from 0 to `targetValue`. It jumps under Reduce Motion. */
export function useTweenedValue(targetValue, durationMs) {
  const sharedValue = useSharedValue(0);

  useEffect(() => {
    sharedValue.set(
      withTiming(targetValue, {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [sharedValue, targetValue, durationMs]);

  return sharedValue;
}
