import { getDestinationName, getOriginName } from "@chocks/core/airportNames";
import { Text, View } from "react-native";

import { formatCityPair } from "../format/route";
import { NO_BREAK_SPACE } from "../format/text";
import { AppText } from "./ui/AppText";

// At the title size, more characters than this take three or more lines on a phone.
const MAX_TITLE_LENGTH = 36;

/** "Chicago to Denver". The destination is its own element, so that it wraps as a whole. */
export function RouteTitle({ leg, ...viewProps }) {
  const variant = formatCityPair(leg).length > MAX_TITLE_LENGTH ? "heading" : "title";
  return (
    <View className="flex-row flex-wrap" {...viewProps}>
      <AppText variant={variant}>{`${getOriginName(leg)} to${NO_BREAK_SPACE}`}</AppText>
      <AppText variant={variant}>
        <Text className="font-display-italic">{getDestinationName(leg)}</Text>
      </AppText>
    </View>
  );
}
