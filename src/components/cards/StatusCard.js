import { getCurrentDelayMin, isLate } from "@chocks/core/status";

import { describeDiversion } from "../../format/route";
import { formatSignedNumber, isOutcomeUnknown } from "../../format/status";
import { UNKNOWN } from "../../format/text";
import { useClockOptions } from "../../hooks/useClockOptions";
import { StatusChip } from "../StatusChip";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { SplitRow } from "../ui/SplitRow";
import { ArrivalWindow } from "./ArrivalWindow";
import { FlightTimes } from "./FlightTimes";

function CurrentDelay({ snapshot, isCompleted }) {
  if (snapshot.status === "cancelled" || snapshot.status === "diverted") return null;
  const delayMin = isOutcomeUnknown(snapshot, { isCompleted })
    ? null
    : getCurrentDelayMin(snapshot);
  if (delayMin === null) return <AppText variant="caption">Delay: {UNKNOWN}</AppText>;
  return (
    <AppText variant="code" tone={isLate(delayMin) ? "watch" : "muted"}>
      {delayMin === 0 ? "No delay" : `${formatSignedNumber(delayMin)} min`}
    </AppText>
  );
}

export function StatusCard({ report, isCompleted }) {
  const { leg, snapshot } = report;
  const clockOptions = useClockOptions(leg.serviceDate);

  return (
    <Card role="region" aria-label="Status">
      <SplitRow accessible>
        <StatusChip snapshot={snapshot} isCompleted={isCompleted} />
        <CurrentDelay snapshot={snapshot} isCompleted={isCompleted} />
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
