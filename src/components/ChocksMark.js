import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useThemeColor } from "../hooks/useThemeColor";

/** The app's mark, a wheel between two chocks, as on the app icon. */
export function ChocksMark() {
  const wheelColor = useThemeColor("ink");
  const chockColor = useThemeColor("bronze");
  return (
    <View aria-hidden>
      <Svg width={132} height={88} viewBox="0 0 120 80">
        <Circle cx={60} cy={41} r={30} fill="none" stroke={wheelColor} strokeWidth={14} />
        <Circle cx={60} cy={41} r={14} fill="none" stroke={wheelColor} strokeWidth={2} />
        <Circle cx={60} cy={41} r={5} fill={chockColor} />
        <Path
          d="M4 76H31L17 55ZM116 76H89L103 55Z"
          fill={chockColor}
          stroke={chockColor}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
