import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { resetDevice } from "./mockDevice";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest resolves this component's CommonJS build, whose gesture callbacks are not worklets.
// The browser tests cover swiping.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => {
  const { useImperativeHandle } = require("react");
  return function MockSwipeable({ ref, children }) {
    useImperativeHandle(ref, () => ({ close: jest.fn() }));
    return children;
  };
});
// Jest has no app manifest to take the URL scheme from.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: () => "chocks://",
}));
// Jest does not compile theme.css, so every colour token resolves to black.
jest.mock("uniwind", () => ({ ...jest.requireActual("uniwind"), useCSSVariable: () => "#000000" }));

beforeEach(async () => {
  await AsyncStorage.clear();
  resetDevice();
});
