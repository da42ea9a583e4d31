import { request } from "undici";

const RELAY_TIMEOUT_MS = 5000;

/** Returns the push channel that posts `{ pushToken, alert }` to the operator's relay at `url`. */
export function createRelayPushChannel({ url, secret }) {
  const headers = { "content-type": "application/json" };
  if (secret !== null) headers.authorization = `Bearer ${secret}`;

  async function send(pushToken, alert) {
    const { statusCode, body } = await request(url, {
      method: "POST",
      headers,
      body: JSON.stringify({ pushToken, alert }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    await body.dump();
    if (statusCode === 410) return "token_gone";
    if (statusCode >= 200 && statusCode < 300) return "delivered";
    const error = new Error(`The push relay responded with HTTP ${statusCode}.`);
    error.code = `HTTP_${statusCode}`;
    throw error;
  }

  return { send };
}
