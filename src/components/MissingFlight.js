import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "./EmptyState";
import { Screen, ScreenBody, ScreenHeader } from "./ui/Screen";

/** Replaces a flight's screen when its link refers to a flight that is not saved. */
export function MissingFlight() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState
          title="This flight isn't saved"
          headingLevel={1}
          message="It may have been deleted from this device."
          actionLabel="Go to My Flights"
          onAction={() => navigation.popTo("Tabs", { screen: "MyFlights" })}
        />
      </ScreenBody>
    </Screen>
  );
}
