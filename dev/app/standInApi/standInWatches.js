import { createAlertState, evaluateAlerts } from "@chocks/core/alerts";

/** Holds the stand-in's watches in memory, and queues their alerts by the server's own rules. */
export function createStandInWatches({ clock, getReport }) {
  let watches = [];
  let alertCount = 0;

  function findWatch({ legId, deviceKey }) {
    return watches.find((watch) => watch.legId === legId && watch.deviceKey === deviceKey);
  }

  function evaluateWatch(watch) {
    const now = clock.now();
    const { legId } = watch;
    const { state, alerts } = evaluateAlerts({ state: watch.state, report: getReport(legId), now });
    watch.state = state;
    return alerts.map((alert) => {
      alertCount += 1;
      return { ...alert, id: `alert-${alertCount}`, legId, sentAt: new Date(now).toISOString() };
    });
  }

  return {
    putWatch({ legId, deviceKey, pushToken }) {
      const state = createAlertState(getReport(legId));
      const existingWatch = findWatch({ legId, deviceKey });
      if (existingWatch) existingWatch.pushToken = pushToken;
      else watches.push({ legId, deviceKey, pushToken, state });
    },
    deleteWatch({ legId, deviceKey }) {
      const deletedWatch = findWatch({ legId, deviceKey });
      watches = watches.filter((watch) => watch !== deletedWatch);
    },
    deleteDevice(deviceKey) {
      watches = watches.filter((watch) => watch.deviceKey !== deviceKey);
    },
    listWatches: () => watches.map(({ state, ...watch }) => watch),
    drainAlerts: (pushToken) =>
      watches.filter((watch) => watch.pushToken === pushToken).flatMap(evaluateWatch),
  };
}
