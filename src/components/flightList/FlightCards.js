import { formatFlightCode } from "@chocks/core/flightCode";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";

import { formatAirportPair, formatCityPair } from "../../format/route";
import { getProbabilityTone } from "../../format/status";
import { joinDetails } from "../../format/text";
import { OutdatedLabel } from "../OutdatedLabel";
import { RouteTitle } from "../RouteTitle";
import { StatusChip } from "../StatusChip";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { CodeLine } from "../ui/CodeLine";
import { LargeTime } from "../ui/LargeTime";
import { SplitRow } from "../ui/SplitRow";
import { OddsFigure } from "./OddsFigure";

// Until its first report arrives, a saved flight is only a timetable entry.
const TIMETABLE_STATE = {
  status: "scheduled",
  isLive: false,
  depDelayMin: null,
  arrDelayMin: null,
};

function CardHeader({ entry: { leg, report, isCompleted } }) {
  return (
    <SplitRow>
      <CodeLine
        primary={formatFlightCode(leg)}
        secondary={formatAirportPair(leg)}
        className="grow basis-28"
      />
      <StatusChip snapshot={report?.snapshot ?? TIMETABLE_STATE} isCompleted={isCompleted} />
    </SplitRow>
  );
}

function CardFooter({ row, children }) {
  return (
    <View className="flex-row items-end gap-3">
      <View className="flex-1">
        {children}
        {row.isOutdated && <OutdatedLabel />}
      </View>
      {row.onTimeProb !== null && (
        <OddsFigure
          percent={row.onTimeProb}
          caption="on time"
          tone={row.isOutdated ? "muted" : getProbabilityTone(row.onTimeProb)}
        />
      )}
    </View>
  );
}

/** The flight that matters now, dark in both themes. `row` comes from `describeFlightRow`. */
export function FeaturedFlightCard({ entry, row }) {
  const reason = row.diversion ?? row.headline;
  return (
    <ScopedTheme theme="dark">
      <Card>
        <CardHeader entry={entry} />
        <View className="gap-1">
          <RouteTitle leg={entry.leg} />
          {reason ? <AppText variant="reason">{reason}</AppText> : null}
        </View>
        <Divider />
        <CardFooter row={row}>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="caption">{row.eventVerb}</AppText>
            <LargeTime time={row.eventTime} />
            {row.lateness && (
              <AppText variant="caption" tone="watch">
                {row.lateness}
              </AppText>
            )}
          </View>
          <AppText variant="caption">{joinDetails([row.date, row.gate, row.lastUpdate])}</AppText>
        </CardFooter>
      </Card>
    </ScopedTheme>
  );
}

export function CompactFlightCard({ entry, row }) {
  const eventText = joinDetails([`${row.eventVerb} ${row.eventTime}`, row.lateness]);
  return (
    <Card>
      <View className="gap-0.5">
        <CardHeader entry={entry} />
        <AppText variant="heading">{formatCityPair(entry.leg)}</AppText>
        {row.isUnannouncedDelayLikely && row.headline ? (
          <AppText variant="reason">{row.headline}</AppText>
        ) : null}
        <CardFooter row={row}>
          <AppText variant="caption" tone="ink">
            {joinDetails([row.date, row.diversion ?? eventText])}
          </AppText>
          <AppText variant="caption">{row.lastUpdate}</AppText>
        </CardFooter>
      </View>
    </Card>
  );
}
