import { useSelector } from "react-redux";

import { selectEntry } from "../selectors";

/** Returns the entry of `flightId`, or null if that flight is not saved. */
export function useSavedFlight(flightId) {
  return useSelector((state) => selectEntry(state, flightId));
}
