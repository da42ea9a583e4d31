import { useDispatch, useSelector } from "react-redux";

import { preferenceChanged, selectPreferences } from "../slices/preferences";

export function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);

  function setPreference(key, value) {
    dispatch(preferenceChanged({ key, value }));
  }

  return { preferences, setPreference };
}
