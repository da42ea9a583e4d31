import { request } from "undici";

import { isConnectionError } from "../connectionError.js";

const RELAY_TIMEOUT_MS = 5000;

/** Returns the push channel that posts `{ pushToken, alert }` to the operator's relay at `url`. */
export function createRelayPushChannel({ url, secret }) {
  const headers = { "content-type": "application/json" };
  if (secret !== null) headers.authorization = `Bearer ${secret}`;

  /** Returns the status code. A rejection has `isUnacknowledged` if the relay may have acted. */
  async function postPayload(payload) {
    try {
      const { statusCode, body } = await request(url, {
        method: "POST",
        headers,
        body: JSON.stringify(payload),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await body.dump();
      return statusCode;
    } catch (error) {
      error.isUnacknowledged = !isConnectionError(error);
      throw error;
    }
  }

  async function send(pushToken, alert) {
    const statusCode = await postPayload({ pushToken, alert });
    if (statusCode === 410) return "token_gone";
    if (statusCode >= 200 && statusCode < 300) return "delivered";
    const error = new Error(`The push relay responded with HTTP ${statusCode}.`);
    error.code = `HTTP_${statusCode}`;
    throw error;
  }

  return { send };
}
