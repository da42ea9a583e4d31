import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

const DEFAULT_TIME_ZONE = "America/Chicago";

const networkListeners = new Set();
const appStateListeners = new Set();
let networkState;
let systemTimeZone = DEFAULT_TIME_ZONE;

getCalendars.mockImplementation(() => [{ timeZone: systemTimeZone, uses24hourClock: true }]);

/** Changes the zone that the system reports. `Date` keeps its own zone, as it does on Hermes. */
export function setTimeZone(timeZone) {
  systemTimeZone = timeZone;
}

/** Makes the mocked device online and in the foreground, on Chicago time, with no listeners. */
export function resetDevice() {
  setTimeZone(DEFAULT_TIME_ZONE);

  networkListeners.clear();
  networkState = { isConnected: true, isInternetReachable: true };
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });

  appStateListeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setNetworkState({ isConnected, isInternetReachable = isConnected }) {
  networkState = { isConnected, isInternetReachable };
  await act(async () => networkListeners.forEach((listener) => listener(networkState)));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
