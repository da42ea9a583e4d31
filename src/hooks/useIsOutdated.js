import { isPredictionOutdated } from "@chocks/core/prediction";

import { useNow } from "../state/hooks/useNow";

/** Returns whether `prediction` is too old to show at full strength. A null one is not. */
export function useIsOutdated(prediction) {
  const now = useNow();
  return prediction !== null && isPredictionOutdated(prediction, now);
}
