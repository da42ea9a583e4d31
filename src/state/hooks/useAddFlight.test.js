import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { buildReport } from "@chocks/core/testing/buildReport";

import { createMockApi } from "../../testing/mockApi";
import { setNetworkState } from "../../testing/mockDevice";
import { renderHookWithServices } from "../../testing/renderHookWithServices";
import { runAction } from "../../testing/renderWithServices";
import { selectEntries } from "../selectors";
import { useAddFlight } from "./useAddFlight";

const report = buildReport();
const QUERY = { carrierCode: "XY", flightNumber: "123", serviceDate: "2027-01-07" };

test("a saved leg has its report fetched", async () => {
  const api = createMockApi({ reports: [report] });
  const { result, store } = await renderHookWithServices(useAddFlight, { api });
  await runAction(() => result.current.saveLeg(report.leg));
  expect(selectEntries(store.getState())).toMatchObject([{ flight: QUERY, report }]);
});

test("a second leg of a saved number and date is a duplicate", async () => {
  const { result, flightIds } = await renderHookWithServices(useAddFlight, { reports: [report] });
  const { leg } = buildReport({ leg: { originIata: "DEN", destIata: "LAX" } });
  expect(result.current.saveLeg(leg)).toEqual({ flightId: flightIds[0], isDuplicate: true });
});

test("the same number on another date is not a duplicate", async () => {
  const { result } = await renderHookWithServices(useAddFlight, { reports: [report] });
  expect(result.current.findSavedFlightId({ ...QUERY, serviceDate: "2027-01-08" })).toBeNull();
});

test("a lookup with no legs rejects as flight_not_found", async () => {
  const { result } = await renderHookWithServices(useAddFlight);
  await expect(result.current.findLegs(QUERY)).rejects.toMatchObject({ code: "flight_not_found" });
});

test("a lookup while offline rejects as offline", async () => {
  const { result } = await renderHookWithServices(useAddFlight);
  await setNetworkState({ isConnected: false });
  await expect(result.current.findLegs(QUERY)).rejects.toMatchObject({ code: "offline" });
});

test("the 31st flight is rejected", async () => {
  const reports = Array.from({ length: MAX_SAVED_FLIGHTS }, (_, index) =>
    buildReport({ leg: { flightNumber: String(index + 1) } }),
  );
  const { result } = await renderHookWithServices(useAddFlight, { reports });
  expect(result.current.isAtLimit).toBe(true);
  expect(() => result.current.saveLeg(report.leg)).toThrow(RangeError);
});
