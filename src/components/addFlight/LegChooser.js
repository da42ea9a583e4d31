import { formatFlightCode } from "@chocks/core/flightCode";
import { clsx } from "clsx";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { formatDate } from "../../format/dates";
import { formatAirportPair, formatCityPair } from "../../format/route";
import { joinDetails } from "../../format/text";
import { formatTimeRange } from "../../format/times";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useClockOptions } from "../../hooks/useClockOptions";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { CodeLine } from "../ui/CodeLine";
import { Icon } from "../ui/Icon";
import { Section } from "../ui/Section";

function LegOption({ leg, isSelected, onSelect }) {
  const clockOptions = useClockOptions(leg.serviceDate);
  const timeRange = formatTimeRange(leg.schedDep, leg.schedArr, clockOptions);
  const date = formatDate(leg.serviceDate);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatCityPair(leg)}, ${date}, ${timeRange.join(" to ")}`}
      onPress={onSelect}
      className={clsx(
        "flex-row items-center gap-3 rounded-card border p-4 active:opacity-70",
        isSelected ? "border-bronze bg-sheet" : "border-divider bg-card",
      )}
    >
      <View className="flex-1 gap-1">
        <AppText variant="heading">{formatCityPair(leg)}</AppText>
        <CodeLine primary={formatAirportPair(leg)} secondary={timeRange.join(" – ")} />
        <AppText variant="caption">
          {joinDetails([formatFlightCode(leg), date, leg.airlineName])}
        </AppText>
      </View>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        tone={isSelected ? "bronze" : "muted"}
      />
    </Pressable>
  );
}

/** Lists the `legs` of a lookup. A single leg is preselected; among several the user must choose. */
export function LegChooser({ legs, canSave, onSave }) {
  const isSingleLeg = legs.length === 1;
  const [selectedLeg, setSelectedLeg] = useState(isSingleLeg ? legs[0] : null);
  const title = isSingleLeg ? "Flight found" : "Choose your leg";
  useAnnouncement(title);

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label="Legs" className="gap-3">
        {legs.map((leg) => (
          <LegOption
            key={leg.legId}
            leg={leg}
            isSelected={leg.legId === selectedLeg?.legId}
            onSelect={() => setSelectedLeg(leg)}
          />
        ))}
      </View>
      <Button
        label="Save flight"
        disabled={!canSave || selectedLeg === null}
        onPress={() => onSave(selectedLeg)}
      />
    </Section>
  );
}
