import {
  getFlightKeys,
  getProfileId,
  getServiceProfile,
} from "@chocks/server/forecast/statistics/definitions";
import { LRUCache } from "lru-cache";

const keysByProfileId = new LRUCache({
  max: 50_000,
  memoMethod: (_profileId, _staleValue, { context }) => getFlightKeys(context),
});

/**
 * Flights with the same service profile share one keys object, which saves gigabytes in fitting.
 */
export function getCachedFlightKeys(flight) {
  const profile = getServiceProfile(flight);
  return keysByProfileId.memo(getProfileId(profile), { context: profile });
}
