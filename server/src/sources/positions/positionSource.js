import { parsePosition } from "./parsePosition.js";

/** Returns `sources.positions` for a feed in readsb's format. */
export function createPositionSource({ client, clock, logger }) {
  async function fetchPosition({ registration }, { priority } = {}) {
    const body = await client.fetchJson(["v2", "reg", registration], { priority });
    return parsePosition(body, { registration, now: clock.now(), logger });
  }

  return { fetchPosition };
}
