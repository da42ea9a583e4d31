import { shallowEqual, useSelector } from "react-redux";

import { selectEntries } from "../selectors";

/** Returns the sorted entries of all saved flights. See `selectEntries`. */
export function useSavedFlights() {
  return useSelector(selectEntries, shallowEqual);
}
