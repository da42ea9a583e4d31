import pWaitFor from "p-wait-for";

/** Polls `condition` until it is true. The timeout only ends a test that has already failed. */
export function waitUntil(condition) {
  return pWaitFor(condition, { interval: 25, timeout: 90_000 });
}
