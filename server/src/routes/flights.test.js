import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { gunzipSync } from "node:zlib";

import { ApiError } from "@chocks/core/apiError";
import { buildReport } from "@chocks/core/testing/buildReport";

import { LEG_ID, setUpTestService } from "../testing/testService.js";

const createService = setUpTestService();
let service;
beforeEach(async () => {
  service = await createService();
});

function assertError(response, statusCode, code) {
  assert.deepEqual([response.statusCode, response.json().code], [statusCode, code]);
}

describe("GET /legs", () => {
  function findLegs(overrides) {
    const query = { carrier: "XY", number: "123", date: "2027-01-07", ...overrides };
    return service.app.inject({ url: "/legs", query });
  }

  it("returns the matching legs", async () => {
    assert.deepEqual((await findLegs()).json(), { legs: [buildReport().leg] });
  });

  it("normalizes the carrier and the number", async () => {
    const { legs } = (await findLegs({ carrier: " ual ", number: "０１２３" })).json();
    assert.equal(legs[0].legId, "UA-123-2027-01-07-ORD");
  });

  for (const query of [{ number: "12345" }, { carrier: "U" }, { date: "2027-02-30" }]) {
    it(`refuses ${JSON.stringify(query)}`, async () => {
      assertError(await findLegs(query), 400, "invalid_request");
    });
  }

  for (const date of ["2027-01-06", "2027-12-04"]) {
    it(`accepts ${date}, which is in range in some time zone`, async () => {
      assert.equal((await findLegs({ date })).statusCode, 200);
    });
  }

  for (const date of ["2027-01-05", "2027-12-05"]) {
    it(`refuses ${date}, which is out of range in every time zone`, async () => {
      assertError(await findLegs({ date }), 400, "date_out_of_range");
    });
  }
});

describe("GET /flights/{legId}", () => {
  function getFlight({ legId = LEG_ID, headers } = {}) {
    return service.app.inject({ url: `/flights/${legId}`, headers });
  }

  it("returns the report", async () => {
    assert.deepEqual((await getFlight()).json(), await service.flightService.getReport(LEG_ID));
  });

  it("refuses a malformed leg id", async () => {
    assertError(await getFlight({ legId: "XY123" }), 400, "invalid_request");
  });

  for (const [code, statusCode] of [
    ["flight_not_found", 404],
    ["source_failed", 502],
    ["source_budget_exhausted", 503],
    ["source_timeout", 504],
  ]) {
    it(`sends ${code} as ${statusCode}`, async () => {
      service.flightService.getReport = () => Promise.reject(new ApiError(code, "Reason."));
      assertError(await getFlight(), statusCode, code);
    });
  }

  it("never sends a report that breaks the schema", async () => {
    const report = buildReport();
    report.prediction.delayP50 = 999;
    service.flightService.getReport = async () => report;
    assertError(await getFlight(), 500, "internal_error");
  });

  it("responds 304 to the ETag of an unchanged report", async () => {
    const { etag } = (await getFlight()).headers;
    const { statusCode, body } = await getFlight({ headers: { "if-none-match": etag } });
    assert.deepEqual([statusCode, body], [304, ""]);
  });

  it("responds 200 to the ETag of a changed report", async () => {
    const { etag } = (await getFlight()).headers;
    service.flightService.overrides = { snapshot: { depGate: "C4" } };
    assert.equal((await getFlight({ headers: { "if-none-match": etag } })).statusCode, 200);
  });

  it("compresses for a client that accepts gzip", async () => {
    const response = await getFlight({ headers: { "accept-encoding": "gzip, deflate, br" } });
    assert.equal(response.headers["content-encoding"], "gzip");
    assert.equal(gunzipSync(response.rawPayload).toString(), (await getFlight()).body);
  });

  it("does not compress for a client that refuses gzip", async () => {
    const response = await getFlight({ headers: { "accept-encoding": "gzip;q=0" } });
    assert.equal(response.json().leg.legId, LEG_ID);
  });
});

describe("GET /track-record", () => {
  it("returns the model's track record", async () => {
    assert.deepEqual((await service.app.inject("/track-record")).json(), service.trackRecord);
  });
});
