import { clsx } from "clsx";
import { View } from "react-native";

import { describeConnection } from "../../format/connection";
import { useIsOutdated } from "../../hooks/useIsOutdated";
import { OutdatedLabel } from "../OutdatedLabel";
import { AppText } from "../ui/AppText";
import { Rating } from "../ui/DetailRow";
import { TimelineRail } from "../ui/TimelineItem";
import { OddsFigure } from "./OddsFigure";

function ConnectionLink({ connection, arrivingReport, departingLeg, isRailStart }) {
  const isOutdated = useIsOutdated(arrivingReport.prediction);
  const { title, flightCodes, rating, detail } = describeConnection(
    connection,
    arrivingReport.leg,
    departingLeg,
  );
  const hasOdds = connection.probability !== null;
  const tone = hasOdds && isOutdated ? "muted" : rating.tone;

  return (
    <View role="group" aria-label={title} className="flex-row gap-3 px-4">
      <TimelineRail tone={tone} isFirst={isRailStart} density="spacious" />
      <View accessible className="flex-1 gap-1 py-5">
        <View className="flex-row items-start gap-3">
          <View className="flex-1 gap-1">
            <AppText variant="strong">{title}</AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="codeSmall">{flightCodes}</AppText>
              <Rating label={rating.label} tone={tone} />
            </View>
          </View>
          {hasOdds && (
            <OddsFigure percent={connection.probability} caption="to make it" tone={tone} />
          )}
        </View>
        <AppText variant="caption">{detail}</AppText>
        {hasOdds && isOutdated && <OutdatedLabel />}
      </View>
    </View>
  );
}

/** The layovers before `departingLeg`. The rail reaches the row above only if that row connects. */
export function ConnectionLinks({ links, departingLeg }) {
  const isAdjacent = links.some((link) => link.isAdjacent);
  return (
    <View className={clsx("-mb-3", isAdjacent && "-mt-3")}>
      {links.map(({ connection, arrivingReport }, index) => (
        <ConnectionLink
          key={connection.arrivingLegId}
          connection={connection}
          arrivingReport={arrivingReport}
          departingLeg={departingLeg}
          isRailStart={index === 0 && !isAdjacent}
        />
      ))}
    </View>
  );
}
