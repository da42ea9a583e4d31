import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { setNetworkState } from "../../testing/mockDevice";
import { renderHookWithServices } from "../../testing/renderHookWithServices";
import { advanceTime, runAction, stopApp } from "../../testing/renderWithServices";
import { spyOnConsole } from "../../testing/spyOnConsole";
import storageVersion1 from "../../testing/storageVersion1.json";
import { useFlightActions } from "../hooks/useFlightActions";
import { usePreferences } from "../hooks/usePreferences";
import { useSavedFlights } from "../hooks/useSavedFlights";
import { useStorageErrorCode } from "../hooks/useStorageErrorCode";
import { decodeRecord } from "./recordCodec";

const REPORTS = [buildReport(), buildReport({ leg: { flightNumber: "456" } })];

function useStoredData() {
  return {
    entries: useSavedFlights(),
    errorCode: useStorageErrorCode(),
    ...usePreferences(),
    ...useFlightActions(),
  };
}

function startApp(reports = []) {
  return renderHookWithServices(useStoredData, { reports });
}

async function restartWithCorruptRecord(sliceName, text) {
  const { flightIds } = await startApp(REPORTS);
  await stopApp();
  await AsyncStorage.setItem(`chocks/${sliceName}/${flightIds[0]}`, text);
  return startApp();
}

beforeEach(async () => {
  spyOnConsole("error");
  // Offline, all data comes from storage.
  await setNetworkState({ isConnected: false });
});

test("flights and their reports survive a restart", async () => {
  const firstLaunch = await startApp(REPORTS);
  const { result } = await startApp();
  expect(result.current.entries).toEqual(firstLaunch.result.current.entries);
  expect(result.current.entries.map(({ report }) => report)).toEqual(REPORTS);
});

test("preferences and the device key survive a restart", async () => {
  const { preferences, setPreference } = (await startApp()).result.current;
  await runAction(() => setPreference("units", "kmh_km"));
  const { result } = await startApp();
  expect(result.current.preferences).toEqual({ ...preferences, units: "kmh_km" });
});

test("every record of storage version 1 is read without loss", async () => {
  const records = Object.entries(storageVersion1);
  await AsyncStorage.multiSet(records.map(([key, record]) => [key, JSON.stringify(record)]));
  const { store } = await startApp();
  for (const [key, { value }] of records) {
    const [, sliceName, id] = key.split("/");
    expect(store.getState()[sliceName]).toMatchObject({ [id]: value });
  }
});

test("a record passes through only the migrations after its own version", () => {
  const migrations = [jest.fn(), ({ value }) => (value === "metric" ? "kmh_km" : "kt_mi")];
  const text = JSON.stringify({ version: 2, value: "metric" });
  expect(decodeRecord("chocks/preferences/units", text, migrations).value).toBe("kmh_km");
  expect(migrations[0]).not.toHaveBeenCalled();
});

test.each(['{"version":1,"val', "null", '{"version":1,"value":{"flight":7}}'])(
  "the corrupt flight record %s does not affect the other flight",
  async (text) => {
    const { result } = await restartWithCorruptRecord("flights", text);
    expect(result.current.entries).toMatchObject([{ report: REPORTS[1] }]);
  },
);

test("a flight with a corrupt report stays saved", async () => {
  const { result } = await restartWithCorruptRecord("reports", "{");
  expect(result.current.entries).toMatchObject([{ report: null }, { report: REPORTS[1] }]);
});

test("a failed read is reported", async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("Database is locked"));
  const { result } = await startApp();
  expect(result.current.errorCode).toBe("storage_read_failed");
});

test("a launch whose read failed overwrites nothing", async () => {
  const { deviceKey } = (await startApp([REPORTS[0]])).result.current.preferences;
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("Database is locked"));
  await startApp([REPORTS[1]]);

  const { result } = await startApp();
  expect(result.current.entries.map(({ report }) => report)).toEqual(REPORTS);
  expect(result.current.preferences.deviceKey).toBe(deviceKey);
});

describe("after a failed write", () => {
  async function changeUnitsOnFullDisk() {
    const { result } = await startApp();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk is full"));
    await runAction(() => result.current.setPreference("units", "kmh_km"));
    return result;
  }

  test("the failure is reported", async () => {
    const result = await changeUnitsOnFullDisk();
    expect(result.current.errorCode).toBe("storage_write_failed");
  });

  test("the write is retried", async () => {
    const result = await changeUnitsOnFullDisk();
    await advanceTime(MS_PER_MINUTE);
    expect(await AsyncStorage.getItem("chocks/preferences/units")).toContain("kmh_km");
    expect(result.current.errorCode).toBeNull();
  });
});

test("a change writes only the record that changed", async () => {
  const { result } = await startApp(REPORTS);
  AsyncStorage.multiSet.mockClear();
  await runAction(() => result.current.setPreference("timeMode", "device"));
  expect(AsyncStorage.multiSet.mock.calls).toEqual([
    [[["chocks/preferences/timeMode", '{"version":1,"value":"device"}']]],
  ]);
});

test("deleting a flight removes all of its records", async () => {
  const { result, flightIds } = await startApp([REPORTS[0]]);
  await runAction(() => result.current.deleteFlight(flightIds[0]));
  expect(await AsyncStorage.getAllKeys()).toEqual(["chocks/preferences/deviceKey"]);
});

test("clearing all data also removes corrupt records", async () => {
  const { result } = await restartWithCorruptRecord("flights", "{");
  await runAction(result.current.clearAllData);
  expect(await AsyncStorage.getAllKeys()).toEqual(["chocks/preferences/deviceKey"]);
});

test("clearing all data resets the device key", async () => {
  const { result } = await startApp();
  const { deviceKey } = result.current.preferences;
  await runAction(result.current.clearAllData);
  expect(result.current.preferences.deviceKey).toHaveLength(36);
  expect(result.current.preferences.deviceKey).not.toBe(deviceKey);
});
