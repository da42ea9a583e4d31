import { View } from "react-native";
import { ScopedTheme } from "uniwind";

import { formatCityPair } from "../../format/route";
import { joinDetails } from "../../format/text";
import { RouteTitle } from "../RouteTitle";
import { StatusChip } from "../StatusChip";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { SplitRow } from "../ui/SplitRow";
import { OddsFigure } from "./OddsFigure";

// Until its first report arrives, a saved flight is only a timetable entry.
const TIMETABLE_STATE = {
  status: "scheduled",
  isLive: false,
  depDelayMin: null,
  arrDelayMin: null,
};

function EntryStatusChip({ entry }) {
  return <StatusChip flightState={entry.report?.snapshot ?? TIMETABLE_STATE} />;
}

function CardFooter({ row, children }) {
  return (
    <View className="flex-row items-end gap-3">
      <View className="flex-1 gap-0.5">
        {children}
        <AppText variant="caption">{row.freshness}</AppText>
      </View>
      {row.onTimeProb !== null && (
        <OddsFigure
          percent={row.onTimeProb}
          caption="on time"
          tone={row.isOutdated ? "muted" : "ink"}
        />
      )}
    </View>
  );
}

/** The next flight, dark in both themes. `row` comes from `describeFlightRow`. */
export function FeaturedFlightCard({ entry, row }) {
  return (
    <ScopedTheme theme="dark">
      <Card>
        <SplitRow>
          <AppText variant="codeSmall">{row.codeAndRoute}</AppText>
          <EntryStatusChip entry={entry} />
        </SplitRow>
        <View className="gap-1">
          <RouteTitle leg={entry.leg} />
          {row.reason ? <AppText variant="reason">{row.reason}</AppText> : null}
        </View>
        <Divider />
        <CardFooter row={row}>
          <AppText variant="caption">{joinDetails([row.date, row.gate])}</AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="caption" tone="ink">
              {row.eventVerb}
            </AppText>
            <AppText variant="codeLarge">{row.eventTime}</AppText>
            {row.delay && (
              <AppText variant="caption" tone="ink">
                {row.delay}
              </AppText>
            )}
          </View>
        </CardFooter>
      </Card>
    </ScopedTheme>
  );
}

export function CompactFlightCard({ entry, row }) {
  return (
    <Card>
      <SplitRow>
        <AppText variant="heading">{formatCityPair(entry.leg)}</AppText>
        <EntryStatusChip entry={entry} />
      </SplitRow>
      <CardFooter row={row}>
        <AppText variant="codeSmall">{row.codeAndRoute}</AppText>
        <AppText variant="caption">
          {joinDetails([row.date, `${row.eventVerb} ${row.eventTime}`, row.delay])}
        </AppText>
      </CardFooter>
    </Card>
  );
}
