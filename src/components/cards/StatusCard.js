import { getCurrentDelayMin, isLate } from "@chocks/core/status";

import { describeDiversion } from "../../format/route";
import { formatSignedNumber } from "../../format/status";
import { useClockOptions } from "../../hooks/useClockOptions";
import { StatusChip } from "../StatusChip";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { SplitRow } from "../ui/SplitRow";
import { ArrivalWindow } from "./ArrivalWindow";
import { FlightTimes } from "./FlightTimes";

export function StatusCard({ report }) {
  const { leg, snapshot } = report;
  const clockOptions = useClockOptions(leg.serviceDate);
  const delayMin = getCurrentDelayMin(snapshot);

  return (
    <Card role="region" aria-label="Status">
      <SplitRow accessible>
        <StatusChip flightState={snapshot} />
        {delayMin !== null && (
          <AppText variant="code" tone={isLate(delayMin) ? "watch" : "muted"}>
            {delayMin === 0 ? "No delay" : `${formatSignedNumber(delayMin)} min`}
          </AppText>
        )}
      </SplitRow>
      {snapshot.status === "diverted" && (
        <AppText variant="heading">{describeDiversion(snapshot)}</AppText>
      )}
      <Divider />
      <FlightTimes report={report} clockOptions={clockOptions} />
      <ArrivalWindow report={report} clockOptions={clockOptions} />
      {clockOptions.timeMode === "device" && (
        <AppText variant="caption">Times follow the clock on this device.</AppText>
      )}
    </Card>
  );
}
