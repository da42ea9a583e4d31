import { ApiError } from "@chocks/core/apiError";
import { errorResponseSchema } from "@chocks/core/apiSchemas";

export const REQUEST_TIMEOUT_MS = 15_000;

async function fetchText(url, options) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      ...options,
      credentials: "omit",
      signal: controller.signal,
    });
    const text = await response.text();
    // On Android, Expo's fetch resolves an aborted body with the part that it has received.
    if (controller.signal.aborted) throw new Error("The response body was aborted");
    return { status: response.status, text };
  } catch (cause) {
    throw controller.signal.aborted
      ? new ApiError("timeout", `No response within ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError("unreachable", "The network request failed", { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function sendRequest(url, { expectedStatus = 200, ...options } = {}) {
  const { status, text } = await fetchText(url, options);
  const body = parseJsonOrNull(text);
  if (status === expectedStatus) return body;

  const errorResponse = errorResponseSchema.safeParse(body);
  if (errorResponse.success) throw new ApiError(body.code, body.message);
  // Without the API's error body the response came from a proxy or a captive portal, whose 404
  // does not mean "flight not found".
  throw new ApiError("unreachable", `Expected HTTP ${expectedStatus}, received ${status}`);
}

/**
 * Returns the HTTP implementation of the app's API interface. Each function resolves with the
 * response's JSON, which src/state/validatedApi.js then validates, or rejects with an ApiError.
 */
export function createApiClient(apiUrl = "") {
  const baseUrl = apiUrl.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/\S+$/i.test(baseUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${apiUrl}"`);
  }

  return {
    healthUrl: `${baseUrl}/health`,

    fetchLegs({ carrierCode, flightNumber, serviceDate }) {
      const query = { carrier: carrierCode, number: flightNumber, date: serviceDate };
      return sendRequest(`${baseUrl}/legs?${new URLSearchParams(query)}`);
    },

    fetchReport(legId) {
      return sendRequest(`${baseUrl}/flights/${legId}`);
    },

    fetchTrackRecord() {
      return sendRequest(`${baseUrl}/track-record`);
    },

    putWatch({ legId, deviceKey, pushToken }) {
      return sendRequest(`${baseUrl}/watch/${legId}`, {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ deviceKey, pushToken }),
        expectedStatus: 204,
      });
    },

    deleteWatch({ legId, deviceKey }) {
      return sendRequest(`${baseUrl}/watch/${legId}`, {
        method: "DELETE",
        headers: { "X-Device-Key": deviceKey },
        expectedStatus: 204,
      });
    },

    deleteDevice(deviceKey) {
      return sendRequest(`${baseUrl}/device/${deviceKey}`, {
        method: "DELETE",
        expectedStatus: 204,
      });
    },
  };
}
