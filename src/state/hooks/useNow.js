import { useSelector } from "react-redux";

import { selectNow } from "../selectors";

/** Returns the epoch ms of the latest clock tick. It can be earlier than a timestamp just received. */
export function useNow() {
  return useSelector(selectNow);
}
