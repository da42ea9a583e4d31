import { getArrivalWindow } from "@chocks/core/delayCurve";
import { View } from "react-native";

import { formatTimeRange } from "../../format/times";
import { useIsOutdated } from "../../hooks/useIsOutdated";
import { OutdatedLabel } from "../OutdatedLabel";
import { AppText } from "../ui/AppText";
import { Divider } from "../ui/Card";

export function ArrivalWindow({ report, clockOptions }) {
  const isOutdated = useIsOutdated(report.prediction);
  const arrivalWindow = getArrivalWindow(report);
  if (arrivalWindow === null) return null;

  const [earliest, latest] = formatTimeRange(
    arrivalWindow.earliest,
    arrivalWindow.latest,
    clockOptions,
  );
  return (
    <>
      <Divider />
      <View accessible className="gap-1">
        <AppText variant="label">Arrival window</AppText>
        <AppText variant="prose" tone={isOutdated ? "muted" : "ink"}>
          8 times in 10, at the gate between {earliest} and {latest}.
        </AppText>
        {isOutdated && <OutdatedLabel />}
      </View>
    </>
  );
}
