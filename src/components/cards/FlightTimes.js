import { View } from "react-native";

import { describeFlightTimes } from "../../format/flightTimes";
import { UNKNOWN } from "../../format/text";
import { AppText } from "../ui/AppText";
import { LargeTime } from "../ui/LargeTime";

function DetailLine({ label, value, className }) {
  if (value === null) {
    return (
      <AppText variant="caption" className={className}>
        {label}: {UNKNOWN}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" className={className}>
      {label} <AppText variant="codeSmall">{value}</AppText>
    </AppText>
  );
}

function FlightEndColumn({ caption, time, isVoid, details, textClassName }) {
  return (
    <View accessible className="flex-1 gap-0.5">
      <AppText variant="caption" className={textClassName}>
        {caption}
      </AppText>
      <LargeTime time={time} isVoid={isVoid} className={textClassName} />
      {details.map((detail) => (
        <DetailLine key={detail.label} {...detail} className={textClassName} />
      ))}
    </View>
  );
}

export function FlightTimes({ report, clockOptions }) {
  const { departure, arrival } = describeFlightTimes(report, clockOptions);
  return (
    <View className="flex-row gap-2">
      <FlightEndColumn {...departure} />
      <FlightEndColumn {...arrival} textClassName="text-right" />
    </View>
  );
}
