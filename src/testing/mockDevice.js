import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const networkListeners = new Set();
const appStateListeners = new Set();
let networkState;

/** Makes the mocked device online and in the foreground, with no listeners. */
export function resetDevice() {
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
