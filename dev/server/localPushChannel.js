/** The server's side of the local push channel: it queues alerts until the app polls for them. */
export function createLocalPushChannel() {
  const alertsByToken = new Map();

  async function send(pushToken, alert) {
    alertsByToken.set(pushToken, [...(alertsByToken.get(pushToken) ?? []), alert]);
    return "delivered";
  }

  function drainAlerts(pushToken) {
    const alerts = alertsByToken.get(pushToken) ?? [];
    alertsByToken.delete(pushToken);
    return alerts;
  }

  return { send, drainAlerts };
}
