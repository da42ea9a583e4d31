import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, Text, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { getProbabilityTone } from "../../format/status";
import { useThemeColor } from "../../hooks/useThemeColor";
import { useTweenedValue } from "../../hooks/useTweenedValue";
import { AppText } from "../ui/AppText";

const RADIUS = 108;
const STROKE_WIDTH = 8;
const CENTER = RADIUS + STROKE_WIDTH / 2;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M ${CENTER - RADIUS} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${CENTER + RADIUS} ${CENTER}`,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: "round",
};
const ANIMATION_DURATION_MS = 800;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function Gauge({ percent, caption, isOutdated }) {
  const arcColor = useThemeColor(isOutdated ? "outline" : getProbabilityTone(percent));
  const trackColor = useThemeColor("divider");
  const cardColor = useThemeColor("card");
  const fraction = useTweenedValue(percent / 100, ANIMATION_DURATION_MS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="meter"
      aria-label="Chance of arriving on time"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}%, ${caption}`}
      className="mt-1 self-center"
    >
      <View className="absolute inset-1 overflow-hidden rounded-t-full opacity-10">
        <LinearGradient colors={[arcColor, cardColor]} style={StyleSheet.absoluteFill} />
      </View>
      <View>
        <Svg width={2 * CENTER} height={RADIUS + STROKE_WIDTH}>
          <Path {...ARC_PROPS} stroke={trackColor} />
          <AnimatedPath
            {...ARC_PROPS}
            stroke={arcColor}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-x-0 bottom-0 items-center">
        <AppText variant="hero" tone={isOutdated ? "muted" : "ink"}>
          {percent}
          <Text className="text-unit">%</Text>
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.3} className="-mt-1">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
