import { clsx } from "clsx";
import { View } from "react-native";

import { describeConnection } from "../../format/connection";
import { OUTDATED_LABEL } from "../../format/text";
import { useIsOutdated } from "../../hooks/useIsOutdated";
import { AppText } from "../ui/AppText";
import { Rating } from "../ui/DetailRow";
import { TimelineRail } from "../ui/TimelineItem";
import { OddsFigure } from "./OddsFigure";

/** The layover before `departingLeg`. Its rail reaches the row above when that row `isAdjacent`. */
export function ConnectionLink({ connection, arrivingReport, departingLeg, isAdjacent }) {
  const isOutdated = useIsOutdated(arrivingReport.prediction);
  const { title, flightCodes, rating, detail } = describeConnection(
    connection,
    arrivingReport.leg,
    departingLeg,
  );
  const hasOdds = connection.probability !== null;
  const tone = hasOdds && isOutdated ? "muted" : rating.tone;

  return (
    <View
      role="group"
      aria-label={title}
      className={clsx("-mb-3 flex-row gap-3 px-4", isAdjacent && "-mt-3")}
    >
      <TimelineRail tone={tone} isFirst={!isAdjacent} density="spacious" />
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
        {hasOdds && isOutdated && (
          <AppText variant="captionStrong" tone="watch">
            {OUTDATED_LABEL}
          </AppText>
        )}
      </View>
    </View>
  );
}
