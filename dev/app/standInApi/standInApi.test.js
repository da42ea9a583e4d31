import assert from "node:assert/strict";
import { test } from "node:test";

import { trackRecordSchema } from "@chocks/core/apiSchemas";
import { findConnections } from "@chocks/core/connection";
import { reportSchema } from "@chocks/core/reportSchema";

import { REPORT_CHANGES, SCENARIOS } from "./scenarios.js";
import { createStandInApi } from "./standInApi.js";

function createApi() {
  return createStandInApi({ clock: { now: () => Date.parse("2027-01-07T20:00:00Z") } });
}

for (const scenarioName of Object.keys(SCENARIOS)) {
  test(`the stand-in serves a valid report for the ${scenarioName} scenario`, async () => {
    const api = createApi();
    const report = await api.fetchReport(api.getScenarioReport(scenarioName).leg.legId);
    assert.deepEqual(reportSchema.parse(report), api.getScenarioReport(scenarioName));
  });
}

test("the stand-in's track record is valid", async () => {
  assert.ok(trackRecordSchema.safeParse(await createApi().fetchTrackRecord()).success);
});

test("a stand-in flight exists on any allowed date", async () => {
  const query = { carrierCode: "XY", flightNumber: "123", serviceDate: "2027-06-01" };
  const { legs } = await createApi().fetchLegs(query);
  assert.equal(legs[0].schedDep, "2027-06-01T16:40:00-06:00");
});

test("the connection scenarios form one connection", () => {
  const api = createApi();
  const reports = ["connectionInbound", "connectionOutbound"].map((scenarioName) =>
    api.getScenarioReport(scenarioName),
  );
  assert.deepEqual(
    findConnections(reports).map(({ layoverMin }) => layoverMin),
    [55],
  );
});

test("the badPercentiles change makes a report invalid", async () => {
  const api = createApi();
  const { legId } = api.getScenarioReport("delayed").leg;
  api.updateReport(legId, REPORT_CHANGES.badPercentiles);
  assert.equal(reportSchema.safeParse(await api.fetchReport(legId)).success, false);
});

test("the stand-in simulates a timeout", async () => {
  const api = createApi();
  api.setFailure("timeout");
  await assert.rejects(api.fetchTrackRecord(), { code: "timeout" });
});
