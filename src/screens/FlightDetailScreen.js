import { formatFlightCode } from "@chocks/core/flightCode";
import { View } from "react-native";

import { PendingReport } from "../components/cards/PendingReport";
import { ReportCards } from "../components/cards/ReportCards";
import { FlightDetailHeader } from "../components/FlightDetailHeader";
import { MissingFlight } from "../components/MissingFlight";
import { RouteTitle } from "../components/RouteTitle";
import { SyncNotices } from "../components/SyncNotices";
import { AppText } from "../components/ui/AppText";
import { IconButton } from "../components/ui/IconButton";
import { Notice } from "../components/ui/Notice";
import { PullToRefresh } from "../components/ui/PullToRefresh";
import { Screen, ScreenBody } from "../components/ui/Screen";
import { formatCityPair } from "../format/route";
import { joinDetails } from "../format/text";
import { formatLastUpdate } from "../format/times";
import { playRefreshHaptic } from "../haptics";
import { useFlightRefresh } from "../state/hooks/useFlightRefresh";
import { useNotificationPermission } from "../state/hooks/useNotificationPermission";
import { useNow } from "../state/hooks/useNow";
import { useSavedFlight } from "../state/hooks/useSavedFlight";

function FlightHeading({ entry: { flight, leg, isCompleted }, isRefreshing, onRefresh }) {
  const now = useNow();
  const lastUpdate = formatLastUpdate(flight.lastFetchedAt, now);

  function handleRefresh() {
    playRefreshHaptic();
    onRefresh();
  }

  return (
    <View>
      <RouteTitle
        leg={leg}
        accessible
        role="heading"
        aria-level={1}
        aria-label={formatCityPair(leg)}
      />
      <View className="-mt-1 -mr-3 -mb-2 min-h-target flex-row items-center">
        <AppText variant="caption" className="flex-1 py-2">
          {joinDetails([leg.airlineName, isCompleted && "Completed", lastUpdate])}
        </AppText>
        {!isCompleted && (
          <IconButton
            label="Refresh"
            iconName="refresh"
            tone="muted"
            isBusy={isRefreshing}
            onPress={handleRefresh}
          />
        )}
      </View>
    </View>
  );
}

function FlightDetail({ entry, isDuplicate }) {
  const { refresh, isRefreshing, errorCode } = useFlightRefresh(entry.flight.id);
  const areAlertsBlocked = useNotificationPermission().permission === "denied";

  return (
    <Screen>
      <FlightDetailHeader entry={entry} areAlertsBlocked={areAlertsBlocked} />
      <ScreenBody refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <View className="-mb-3 gap-3">
          <FlightHeading entry={entry} isRefreshing={isRefreshing} onRefresh={refresh} />
          {isDuplicate && (
            <Notice
              tone="bronze"
              iconName="bookmark-outline"
              title={`${formatFlightCode(entry.leg)} is already in My Flights`}
              detail="A flight is saved once for each date. To follow another leg, delete this one first."
            />
          )}
          <SyncNotices refreshErrorCode={errorCode} failedLeg={entry.leg} onRetry={refresh} />
          {areAlertsBlocked && (
            <AppText variant="caption">
              Alerts are off because notifications are blocked. See Settings to allow them.
            </AppText>
          )}
        </View>
        {entry.report ? (
          <ReportCards entry={entry} />
        ) : (
          <PendingReport leg={entry.leg} hasFailed={errorCode !== null} />
        )}
      </ScreenBody>
    </Screen>
  );
}

export function FlightDetailScreen({ route }) {
  const { flightId, notice } = route.params;
  const entry = useSavedFlight(flightId);
  if (entry === null) return <MissingFlight />;
  return <FlightDetail key={flightId} entry={entry} isDuplicate={notice === "duplicate"} />;
}
