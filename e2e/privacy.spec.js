import { expect, test } from "./support/fixtures.js";

const LEG_ID = "XY-123-2027-01-08-ORD";
// Chromium adds these to every request; the app does not set them.
const BROWSER_HEADER_PATTERN = /^(accept(-.+)?|cache-control|origin|referer|sec-.+|user-agent)$/;

function describeRequest(request) {
  const headers = Object.entries(request.headers())
    .filter(([name]) => !BROWSER_HEADER_PATTERN.test(name))
    .map(([name, value]) => `${name}: ${value}`);
  return [request.method(), request.url(), ...headers, request.postData() ?? ""].join(" ").trim();
}

/** Uses every feature that makes a request. Returns the requests and the watch that was created. */
async function recordRequests({ app, context, standInApi }) {
  const requests = [];
  context.on("request", (request) => requests.push(request));
  const alertsSwitch = app.page.getByRole("switch", { name: "Alerts" });

  await app.open();
  await app.addFlight("XY 123", "Tomorrow");
  await expect.poll(standInApi.listWatches).toHaveLength(1);
  const [watch] = standInApi.listWatches();
  for (const expectedWatchCount of [0, 1]) {
    await alertsSwitch.click();
    await expect.poll(standInApi.listWatches).toHaveLength(expectedWatchCount);
  }
  await app.getButton("Back").click();

  const trackRecordRequest = app.page.waitForRequest("**/track-record");
  await app.selectTab("Settings");
  await trackRecordRequest;
  await app.getButton("Clear all data").click();
  await app.confirmDialog("Clear all data");
  await expect.poll(standInApi.listWatches).toEqual([]);
  return { requests, watch };
}

test("the app calls no host but its own server", async ({
  app,
  context,
  standInApi,
  standInServer,
  webServer,
}) => {
  const { requests } = await recordRequests({ app, context, standInApi });

  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([webServer.url, standInServer.apiUrl]));
});

test("the app sends only the flight, the push token and the device key", async ({
  app,
  context,
  standInApi,
  standInServer,
}) => {
  const { requests, watch } = await recordRequests({ app, context, standInApi });

  const { apiUrl } = standInServer;
  const { deviceKey, pushToken } = watch;
  const watchBody = JSON.stringify({ deviceKey, pushToken });
  const apiRequests = requests.filter((request) => request.url().startsWith(apiUrl));
  expect(new Set(apiRequests.map(describeRequest))).toEqual(
    new Set([
      `HEAD ${apiUrl}/health`,
      `GET ${apiUrl}/legs?carrier=XY&number=123&date=2027-01-08`,
      `GET ${apiUrl}/flights/${LEG_ID}`,
      `GET ${apiUrl}/track-record`,
      `PUT ${apiUrl}/watch/${LEG_ID} content-type: application/json ${watchBody}`,
      `DELETE ${apiUrl}/watch/${LEG_ID} x-device-key: ${deviceKey}`,
      `DELETE ${apiUrl}/device/${deviceKey}`,
    ]),
  );
});
