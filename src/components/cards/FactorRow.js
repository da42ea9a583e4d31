import { getDestinationName, getOriginName } from "@chocks/core/airportNames";
import { clsx } from "clsx";
import { View } from "react-native";

import { formatEnumValue, UNKNOWN } from "../../format/text";
import { DetailRow, Rating } from "../ui/DetailRow";
import { TONE_CLASSES } from "../ui/tones";

const TONE_BY_EFFECT = { helps: "good", neutral: "muted", hurts: "bad" };
const MIN_BAR_WIDTH = 4;
const MAX_BAR_WIDTH = 80;

function getFactorName(factorKey, leg) {
  const nameByKey = {
    inbound: "Inbound aircraft",
    turn: "Turn time",
    weather_origin: `${getOriginName(leg)} weather`,
    weather_dest: `${getDestinationName(leg)} weather`,
    congestion: "Airport congestion",
    advisory: "Air traffic notices",
    time_of_day: "Time of day",
    aircraft: "Aircraft type",
  };
  return nameByKey[factorKey];
}

export function FactorRow({ factor, leg, isOutdated }) {
  const { key, effect, weight, note, isKnown } = factor;
  const tone = isKnown && !isOutdated ? TONE_BY_EFFECT[effect] : "muted";
  const barWidth = Math.max(MIN_BAR_WIDTH, weight * MAX_BAR_WIDTH);

  return (
    <DetailRow title={getFactorName(key, leg)} detail={note}>
      <View className="flex-row items-center gap-2">
        {isKnown && (
          <View
            className={clsx("h-1 rounded-full", TONE_CLASSES[tone].background)}
            style={{ width: barWidth }}
          />
        )}
        <Rating label={isKnown ? formatEnumValue(effect) : UNKNOWN} tone={tone} />
      </View>
    </DetailRow>
  );
}
