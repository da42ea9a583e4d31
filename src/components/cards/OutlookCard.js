import { getPredictedArrival } from "@chocks/core/delayCurve";
import { shouldShowOutlook } from "@chocks/core/prediction";
import { View } from "react-native";

import { formatSignedNumber } from "../../format/status";
import { OUTDATED_LABEL, UNKNOWN } from "../../format/text";
import { formatTime } from "../../format/times";
import { useClockOptions } from "../../hooks/useClockOptions";
import { useIsOutdated } from "../../hooks/useIsOutdated";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { DelayBar } from "./DelayBar";

const PERCENTILES = [
  { field: "delayP50", name: "P50", frequency: "Half the time" },
  { field: "delayP75", name: "P75", frequency: "3 times in 4" },
  { field: "delayP90", name: "P90", frequency: "9 times in 10" },
];

function PercentileRow({ name, frequency, delayMin, arrivalTime, clockOptions, tone }) {
  const arrivalText =
    arrivalTime === null ? UNKNOWN : `by ${formatTime(arrivalTime, clockOptions)}`;
  return (
    <View role="listitem" accessible className="flex-row flex-wrap items-center gap-x-2">
      <View className="max-w-full min-w-30">
        <AppText tone={tone}>
          {frequency} <AppText variant="caption">{name}</AppText>
        </AppText>
      </View>
      <View className="max-w-full grow items-end justify-between gap-x-2 regular:flex-row regular:flex-wrap regular:items-center">
        <View className="flex-row items-baseline gap-1">
          <AppText variant="heading" tone={tone}>
            {formatSignedNumber(delayMin)}
          </AppText>
          <AppText variant="caption">min</AppText>
        </View>
        <AppText tone={tone}>{arrivalText}</AppText>
      </View>
    </View>
  );
}

export function OutlookCard({ report }) {
  const { leg, snapshot, prediction } = report;
  const clockOptions = useClockOptions(leg.serviceDate);
  const isOutdated = useIsOutdated(prediction);
  if (!shouldShowOutlook(report)) return null;

  const percentiles = PERCENTILES.filter(({ field }) => prediction[field] !== null);
  return (
    <Section title="Delay outlook" note={isOutdated && OUTDATED_LABEL}>
      <Card>
        <DelayBar
          delaysMin={percentiles.map(({ field }) => prediction[field])}
          isOutdated={isOutdated}
        />
        <View role="list" className="gap-1.5">
          {percentiles.map(({ field, name, frequency }) => (
            <PercentileRow
              key={field}
              name={name}
              frequency={frequency}
              delayMin={prediction[field]}
              arrivalTime={snapshot.schedArr && getPredictedArrival(report, prediction[field])}
              clockOptions={clockOptions}
              tone={isOutdated ? "muted" : "ink"}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
