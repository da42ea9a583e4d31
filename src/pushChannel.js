/**
 * The contract between the app and a push service. An entry point passes an implementation to
 * `createApp`. An alert is the server's `{ id, legId, type, body, sentAt }`.
 *
 * @typedef {object} PushChannel
 * @property {(options: { shouldPrompt: boolean }) => Promise<Permission>} requestPermission
 *   Resolves with the notification permission. Shows the system prompt only if `shouldPrompt`.
 * @property {() => Promise<string>} getToken
 *   Resolves with the current push token. Called on each return to the foreground.
 * @property {(handler: (alert: object) => Promise<boolean>) => () => void} onReceive
 *   Calls `handler` with each data-only alert, and shows a notification only if it resolves to true.
 *   Returns a function that unsubscribes.
 * @property {(handler: (alert: object) => void) => () => void} onTap
 *   Calls `handler` with the alert of each tapped notification, including the one that launched the
 *   app. Returns a function that unsubscribes.
 *
 * @typedef {"granted" | "denied" | "undetermined"} Permission
 */

const METHOD_NAMES = ["requestPermission", "getToken", "onReceive", "onTap"];

/** Throws a TypeError unless `push` implements PushChannel. */
export function assertPushChannel(push) {
  const missingNames = METHOD_NAMES.filter((name) => typeof push[name] !== "function");
  if (missingNames.length > 0) {
    throw new TypeError(`push does not implement PushChannel: missing ${missingNames.join(", ")}`);
  }
}
