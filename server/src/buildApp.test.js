import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { LEG_ID, setUpTestService } from "./testing/testService.js";

const createService = setUpTestService();

describe("errors", () => {
  const watchRequest = {
    method: "PUT",
    url: `/watch/${LEG_ID}`,
    headers: { "content-type": "application/json" },
  };

  for (const [name, request, statusCode, code] of [
    ["an unknown route", { url: "/unknown" }, 404, "route_not_found"],
    ["a malformed URL", { url: "/flights/%E0%A4%A" }, 400, "invalid_request"],
    ["an oversized parameter", { url: `/flights/${"A".repeat(500)}` }, 414, "invalid_request"],
    ["malformed JSON", { ...watchRequest, body: "{" }, 400, "invalid_request"],
    ["an oversized body", { ...watchRequest, body: " ".repeat(11_000) }, 413, "invalid_request"],
  ]) {
    it(`sends { code, message } for ${name}`, async () => {
      const response = await (await createService()).app.inject(request);
      assert.equal(response.statusCode, statusCode);
      assert.deepEqual(Object.keys(response.json()), ["code", "message"]);
      assert.equal(response.json().code, code);
    });
  }

  it("hides the message of an unexpected error", async () => {
    const { app, flightService } = await createService();
    flightService.getReport = () => Promise.reject(new Error("internal detail"));
    assert.deepEqual((await app.inject(`/flights/${LEG_ID}`)).json(), {
      code: "internal_error",
      message: "The server failed. Try again.",
    });
  });
});

describe("rate limit", () => {
  async function sendRequests({ env, url = "/track-record", forwardedAddresses }) {
    const { app } = await createService({ env: { REQUESTS_PER_MINUTE: "1", ...env } });
    let response;
    for (const address of forwardedAddresses) {
      response = await app.inject({ url, headers: { "x-forwarded-for": address } });
    }
    return response;
  }
  const proxyEnv = { TRUSTED_PROXY: "127.0.0.1" };
  const sameClient = ["127.0.0.2", "127.0.0.2"];
  const twoClients = ["127.0.0.2", "127.0.0.3"];

  it("refuses a client over the limit and says when to retry", async () => {
    const response = await sendRequests({ env: proxyEnv, forwardedAddresses: sameClient });
    assert.deepEqual([response.statusCode, response.json().code], [429, "rate_limited"]);
    assert.ok(Number(response.headers["retry-after"]) > 0);
  });

  it("counts each client behind a trusted proxy separately", async () => {
    const response = await sendRequests({ env: proxyEnv, forwardedAddresses: twoClients });
    assert.equal(response.statusCode, 200);
  });

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    assert.equal((await sendRequests({ forwardedAddresses: twoClients })).statusCode, 429);
  });

  it("ignores addresses that the client prepends to X-Forwarded-For", async () => {
    const forwardedAddresses = ["127.0.0.8, 127.0.0.2", "127.0.0.9, 127.0.0.2"];
    assert.equal((await sendRequests({ env: proxyEnv, forwardedAddresses })).statusCode, 429);
  });

  it("exempts /health", async () => {
    const response = await sendRequests({ url: "/health", forwardedAddresses: sameClient });
    assert.equal(response.statusCode, 200);
  });
});

describe("CORS", () => {
  const origin = "http://localhost:8081";

  it("allows WEB_ORIGIN to send DELETE with X-Device-Key", async () => {
    const { app } = await createService({ env: { WEB_ORIGIN: origin } });
    const { headers } = await app.inject({
      method: "OPTIONS",
      url: `/watch/${LEG_ID}`,
      headers: {
        origin,
        "access-control-request-method": "DELETE",
        "access-control-request-headers": "x-device-key",
      },
    });
    assert.equal(headers["access-control-allow-origin"], origin);
    assert.match(headers["access-control-allow-methods"], /DELETE/);
    assert.equal(headers["access-control-allow-headers"], "x-device-key");
  });

  it("allows no origin by default", async () => {
    const { app } = await createService();
    const { headers } = await app.inject({ url: "/health", headers: { origin } });
    assert.equal(headers["access-control-allow-origin"], undefined);
  });
});

describe("GET /openapi.json", () => {
  async function getDescription(headers) {
    return (await createService()).app.inject({ url: "/openapi.json", headers });
  }

  it("lists every route", async () => {
    assert.deepEqual(Object.keys((await getDescription()).json().paths).sort(), [
      "/device/{deviceKey}",
      "/flights/{legId}",
      "/health",
      "/legs",
      "/track-record",
      "/watch/{legId}",
    ]);
  });

  it("derives the report's fields from the shared schema", async () => {
    const { responses } = (await getDescription()).json().paths["/flights/{legId}"].get;
    const { snapshot } = responses[200].content["application/json"].schema.properties;
    assert.ok(snapshot.properties.status.enum.includes("diverted"));
  });

  it("is compressed on request", async () => {
    const { headers } = await getDescription({ "accept-encoding": "gzip" });
    assert.equal(headers["content-encoding"], "gzip");
  });
});
