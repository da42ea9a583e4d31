/** Returns one function that calls every function in `cleanups`. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
