import { createURL } from "expo-linking";

export function createLinkingOptions() {
  return {
    prefixes: [createURL("/"), "chocks://"],
    config: {
      // A linked screen is pushed over the tabs, so Back always has a destination.
      initialRouteName: "Tabs",
      screens: {
        Tabs: { screens: { MyFlights: "", Settings: "settings" } },
        AddFlight: "add",
        FlightDetail: "flights/:flightId",
        Rotation: "flights/:flightId/rotation",
      },
    },
  };
}
