import { clsx } from "clsx";
import { View } from "react-native";

import { describeFlightTimes } from "../../format/flightTimes";
import { UNKNOWN } from "../../format/text";
import { AppText } from "../ui/AppText";
import { SplitRow } from "../ui/SplitRow";

function LeadingTime({ caption, time, isVoid, className }) {
  return (
    <View accessible className={clsx("max-w-full grow gap-0.5", className)}>
      <AppText variant="caption">{caption}</AppText>
      <AppText
        variant="codeLarge"
        tone={isVoid ? "muted" : "ink"}
        className={clsx(isVoid && "line-through")}
      >
        {time}
      </AppText>
    </View>
  );
}

function ValueCell({ value, className }) {
  return (
    <AppText
      variant={value === UNKNOWN ? "caption" : "codeSmall"}
      className={clsx("flex-1", className)}
      maxFontSizeMultiplier={1.5}
    >
      {value}
    </AppText>
  );
}

function ComparisonRow({ label, values: [departureValue, arrivalValue] }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: departure ${departureValue}, arrival ${arrivalValue}`}
      className="flex-row items-center gap-2"
    >
      <ValueCell value={departureValue} />
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      <ValueCell value={arrivalValue} className="text-right" />
    </View>
  );
}

/** Times, terminals and gates, with the departure on the left and the arrival on the right. */
export function FlightTimes({ leg, snapshot, clockOptions }) {
  const { columns, rows } = describeFlightTimes(leg, snapshot, clockOptions);
  const [departure, arrival] = columns;
  return (
    <View className="gap-1">
      <SplitRow>
        <LeadingTime {...departure} />
        <LeadingTime {...arrival} className="items-end" />
      </SplitRow>
      {rows.map((row) => (
        <ComparisonRow key={row.label} {...row} />
      ))}
    </View>
  );
}
