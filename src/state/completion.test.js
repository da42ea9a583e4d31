import { ApiError } from "@chocks/core/apiError";
import { buildReport } from "@chocks/core/testing/buildReport";
import { addMinutesToIsoTime, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { createMockApi } from "../testing/mockApi";
import { renderHookWithServices } from "../testing/renderHookWithServices";
import { advanceTime } from "../testing/renderWithServices";
import { useSavedFlights } from "./hooks/useSavedFlights";

const cachedReport = buildReport();
const { schedArr } = cachedReport.leg;
const arrivedReport = buildReport({ snapshot: { status: "arrived", actArr: schedArr } });
const COMPLETION_TIME = Date.parse(schedArr) + 2 * MS_PER_HOUR;

function startAt(now, options) {
  jest.setSystemTime(now);
  return renderHookWithServices(useSavedFlights, options);
}

test("an arrived flight completes 2 hours after arrival", async () => {
  const { result } = await startAt(COMPLETION_TIME - MS_PER_MINUTE, { reports: [arrivedReport] });
  expect(result.current[0].isCompleted).toBe(false);
  await advanceTime(MS_PER_MINUTE);
  expect(result.current[0].isCompleted).toBe(true);
});

test("a cancelled flight completes 2 hours after its scheduled arrival", async () => {
  const reports = [buildReport({ snapshot: { status: "cancelled" } })];
  const { result } = await startAt(COMPLETION_TIME, { reports });
  expect(result.current[0].isCompleted).toBe(true);
});

test("a completed flight is not refreshed", async () => {
  const { api } = await startAt(COMPLETION_TIME, { reports: [arrivedReport] });
  await advanceTime(MS_PER_HOUR);
  expect(api.fetchReport).not.toHaveBeenCalled();
});

describe("a flight whose cached report predates its arrival", () => {
  async function getIsCompleted(api) {
    const { result } = await startAt(COMPLETION_TIME, { api, reports: [cachedReport] });
    return result.current[0].isCompleted;
  }

  test("stays active while the server is unreachable", async () => {
    const api = createMockApi();
    api.fetchReport.mockRejectedValue(new ApiError("unreachable", "No connection"));
    expect(await getIsCompleted(api)).toBe(false);
  });

  test("stays active when the server reports a long delay", async () => {
    const snapshot = { status: "airborne", estArr: addMinutesToIsoTime(schedArr, 240) };
    const api = createMockApi({ reports: [buildReport({ snapshot })] });
    expect(await getIsCompleted(api)).toBe(false);
  });

  test("completes when the server has nothing newer", async () => {
    expect(await getIsCompleted(createMockApi({ reports: [cachedReport] }))).toBe(true);
  });

  test("completes when the server no longer serves its leg", async () => {
    expect(await getIsCompleted(createMockApi())).toBe(true);
  });
});
