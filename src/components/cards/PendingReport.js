import { formatTimeRange } from "../../format/times";
import { useClockOptions } from "../../hooks/useClockOptions";
import { useIsOffline } from "../../state/hooks/useIsOffline";
import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { SkeletonCard } from "../ui/SkeletonCard";

/** Stands in for the cards until the first report: skeletons, or the schedule if it cannot load. */
export function PendingReport({ leg, hasFailed }) {
  const isOffline = useIsOffline();
  const clockOptions = useClockOptions(leg.serviceDate);

  if (hasFailed || isOffline) {
    return (
      <DividedCard>
        <DetailRow title="Scheduled">
          <AppText variant="code">
            {formatTimeRange(leg.schedDep, leg.schedArr, clockOptions).join(" – ")}
          </AppText>
        </DetailRow>
        <AppText variant="reason">The flight is saved. Its status and odds will follow.</AppText>
      </DividedCard>
    );
  }
  return (
    <>
      <SkeletonCard label="Loading the status" />
      <SkeletonCard label="Loading the forecast" />
    </>
  );
}
