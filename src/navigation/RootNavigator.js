import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useState } from "react";

import { AlertBanner } from "../components/AlertBanner";
import { ScreenErrorBoundary } from "../components/ErrorBoundaries";
import { AddFlightScreen } from "../screens/AddFlightScreen";
import { FlightDetailScreen } from "../screens/FlightDetailScreen";
import { RotationScreen } from "../screens/RotationScreen";
import { useAlertTap } from "../state/hooks/useAlertTap";
import { createLinkingOptions } from "./linking";
import { TabNavigator } from "./TabNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE_OPTIONS = {
  formatter: (options) => (options?.title ? `${options.title} · Chocks` : "Chocks"),
};

function renderScreenLayout({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Opens Flight Detail for a tapped notification or banner. It needs a ready `navigationRef`. */
function AlertRouter({ navigationRef }) {
  const openFlight = useCallback(
    (flightId) => navigationRef.navigate("FlightDetail", { flightId }, { pop: true }),
    [navigationRef],
  );
  useAlertTap(openFlight);
  return <AlertBanner onOpenFlight={openFlight} />;
}

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const [linking] = useState(createLinkingOptions);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="AddFlight"
          component={AddFlightScreen}
          options={{ title: "Add Flight" }}
        />
        <Stack.Screen
          name="FlightDetail"
          component={FlightDetailScreen}
          options={{ title: "Flight" }}
        />
        <Stack.Screen name="Rotation" component={RotationScreen} options={{ title: "Rotation" }} />
      </Stack.Navigator>
      {isReady && <AlertRouter navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
