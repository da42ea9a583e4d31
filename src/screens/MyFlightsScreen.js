import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { FlatList, View } from "react-native";

import { EmptyState } from "../components/EmptyState";
import { buildListItems } from "../components/flightList/buildListItems";
import { FlightListItem } from "../components/flightList/FlightListItem";
import { SyncNotices } from "../components/SyncNotices";
import { TabHeader } from "../components/TabHeader";
import { AppText } from "../components/ui/AppText";
import { IconButton } from "../components/ui/IconButton";
import { PullToRefresh } from "../components/ui/PullToRefresh";
import { Screen } from "../components/ui/Screen";
import { Title } from "../components/ui/Title";
import { summarizeFlights } from "../format/flightList";
import { useRefreshAllFlights } from "../state/hooks/useRefreshAllFlights";
import { useSavedFlights } from "../state/hooks/useSavedFlights";

const INITIAL_ROW_COUNT = 5;

export function MyFlightsScreen({ navigation }) {
  const entries = useSavedFlights();
  const { refresh, errorCode, failedFlightId } = useRefreshAllFlights();
  const failedLeg = entries.find(({ flight }) => flight.id === failedFlightId)?.leg;
  const items = useMemo(() => buildListItems(entries), [entries]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function openAddFlight() {
    navigation.navigate("AddFlight");
  }

  const header = (
    <View className="gap-3 px-gutter">
      <TabHeader>
        <View className="flex-row items-center gap-3">
          <Title text="My" emphasis="Flights" headingLevel={1} className="flex-1" />
          <IconButton
            label="Add a flight"
            iconName="add"
            tone="paper"
            className="bg-ink"
            onPress={openAddFlight}
          />
        </View>
        {entries.length > 0 && <AppText variant="reason">{summarizeFlights(entries)}</AppText>}
      </TabHeader>
      <SyncNotices refreshErrorCode={errorCode} failedLeg={failedLeg} onRetry={refresh} />
    </View>
  );

  const emptyState = (
    <View className="px-gutter">
      <EmptyState
        title="No flights yet"
        headingLevel={2}
        message="Add one to see its odds of arriving on time, and what could hold it up."
        actionLabel="Add Flight"
        onAction={openAddFlight}
      />
    </View>
  );

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.entry.flight.id}
        renderItem={({ item }) => <FlightListItem {...item} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerClassName="pb-section"
      />
    </Screen>
  );
}
