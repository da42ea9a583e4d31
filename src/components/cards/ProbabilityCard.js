import { LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { View } from "react-native";

import { describeOutcome } from "../../format/status";
import { formatEnumValue, OUTDATED_LABEL } from "../../format/text";
import { useIsOutdated } from "../../hooks/useIsOutdated";
import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { Section } from "../ui/Section";
import { FactorRow } from "./FactorRow";
import { Gauge } from "./Gauge";

function compareFactors(first, second) {
  return Number(second.isKnown) - Number(first.isKnown) || second.weight - first.weight;
}

function Forecast({ prediction, isOutdated }) {
  const caption = `${formatEnumValue(prediction.confidence)} confidence`;
  return (
    <View className="gap-4">
      <Gauge percent={prediction.onTimeProb} caption={caption} isOutdated={isOutdated} />
      <AppText variant="reason">{prediction.explanation}</AppText>
    </View>
  );
}

function Outcome({ snapshot }) {
  const { title, detail, tone } = describeOutcome(snapshot);
  return (
    <View accessible className="gap-1">
      <AppText variant="heading" tone={tone}>
        {title}
      </AppText>
      <AppText variant="reason">{detail}</AppText>
    </View>
  );
}

export function ProbabilityCard({ report }) {
  const { leg, snapshot, prediction } = report;
  const isOutdated = useIsOutdated(prediction);
  const factors = [...(prediction?.factors ?? [])].sort(compareFactors);

  return (
    <Section title="On-time probability" note={isOutdated && OUTDATED_LABEL}>
      <DividedCard>
        {prediction ? (
          <Forecast prediction={prediction} isOutdated={isOutdated} />
        ) : (
          <Outcome snapshot={snapshot} />
        )}
        {factors.map((factor) => (
          <FactorRow key={factor.key} factor={factor} leg={leg} isOutdated={isOutdated} />
        ))}
        <AppText variant="caption">
          On time means at the arrival gate less than {LATE_THRESHOLD_MIN} minutes late.
        </AppText>
      </DividedCard>
    </Section>
  );
}
