import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useThemeColor } from "../../hooks/useThemeColor";
import { useTweenedValue } from "../../hooks/useTweenedValue";

const FILLED_PERCENT = 90;
const LEADING_MARGIN_MIN = 5;
const ANIMATION_DURATION_MS = 800;

/** Plots the ascending `delaysMin`. It is decorative: the rows below it state the same values. */
export function DelayBar({ delaysMin, isOutdated }) {
  const startColor = useThemeColor(isOutdated ? "outline" : "bronze");
  const endColor = useThemeColor(isOutdated ? "divider" : "bronze-faint");
  const widthPercent = useTweenedValue(FILLED_PERCENT, ANIMATION_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));

  const axisStartMin = Math.min(0, delaysMin[0] - LEADING_MARGIN_MIN);
  const axisLengthMin = Math.max(...delaysMin) - axisStartMin;

  return (
    <View aria-hidden className="my-2 h-2 rounded-full bg-divider">
      <Animated.View style={animatedStyle}>
        <View className="h-2 overflow-hidden rounded-full">
          <LinearGradient
            colors={[startColor, endColor]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {delaysMin.map((delayMin, index) => (
          <View
            key={index}
            className="absolute -top-1 -ml-2 size-4 rounded-full border-2 border-ink bg-sheet"
            style={{ left: `${(100 * (delayMin - axisStartMin)) / axisLengthMin}%` }}
          />
        ))}
      </Animated.View>
    </View>
  );
}
