import { createApiClient, REQUEST_TIMEOUT_MS } from "./api";

const LEG_ID = "XY-123-2027-01-07-ORD";
const api = createApiClient("http://127.0.0.1:4000");

function mockResponse(status, text) {
  globalThis.fetch = jest.fn(async () => ({ status, text: async () => text }));
}

test.each([undefined, "", "localhost:4000"])("the API URL %p is rejected by name", (apiUrl) => {
  expect(() => createApiClient(apiUrl)).toThrow("EXPO_PUBLIC_API_URL");
});

test("a trailing slash in the API URL is ignored", async () => {
  mockResponse(200, "{}");
  await createApiClient("http://127.0.0.1:4000/api/").fetchReport(LEG_ID);
  expect(fetch.mock.lastCall[0]).toBe(`http://127.0.0.1:4000/api/flights/${LEG_ID}`);
});

test("an error response rejects with the server's code", async () => {
  mockResponse(404, JSON.stringify({ code: "flight_not_found", message: "No such leg" }));
  await expect(api.fetchReport(LEG_ID)).rejects.toMatchObject({ code: "flight_not_found" });
});

test("a proxy's 404 page does not mean that the flight was not found", async () => {
  mockResponse(404, "<html>Not Found</html>");
  await expect(api.fetchReport(LEG_ID)).rejects.toMatchObject({ code: "unreachable" });
});

test("a captive portal's 200 page does not confirm an unwatch", async () => {
  mockResponse(200, "<html>Sign in to Wi-Fi</html>");
  const request = api.deleteWatch({ legId: LEG_ID, deviceKey: "key" });
  await expect(request).rejects.toMatchObject({ code: "unreachable" });
});

test("a network failure rejects as unreachable", async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
  await expect(api.fetchReport(LEG_ID)).rejects.toMatchObject({ code: "unreachable" });
});

test.each([
  ["rejects", () => Promise.reject(new Error("Aborted"))],
  ["resolves with partial text", () => '{"leg":'],
])("a stalled response body that %s on abort times out", async (_name, getAbortResult) => {
  jest.useFakeTimers();
  globalThis.fetch = async (_url, { signal }) => ({
    status: 200,
    text: () =>
      new Promise((resolve) => signal.addEventListener("abort", resolve)).then(getAbortResult),
  });
  const errorPromise = api.fetchReport(LEG_ID).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await errorPromise).toMatchObject({ code: "timeout" });
});
