import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const TOKEN_STORAGE_KEY = "localPushChannel/token";
const POLL_INTERVAL_MS = 1000;

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

async function loadOrCreateToken() {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function fetchQueuedAlerts(alertsUrl) {
  try {
    const response = await fetch(alertsUrl);
    return response.ok ? (await response.json()).alerts : [];
  } catch {
    // The alerts stay queued while the device is offline or the server restarts.
    return [];
  }
}

function schedulePoll(alertsUrl, emitAlert) {
  setTimeout(async () => {
    for (const alert of await fetchQueuedAlerts(alertsUrl)) await emitAlert(alert);
    schedulePoll(alertsUrl, emitAlert);
  }, POLL_INTERVAL_MS);
}

/**
 * Returns a PushChannel (src/pushChannel.js) with a fake token. It polls `controlUrl` for alerts, if
 * set. `launchAlert` simulates a cold start from a tap on that alert's notification.
 */
export function createLocalPushChannel({ controlUrl, promptResult, ...initialState }) {
  let { permission, launchAlert } = initialState;
  let notifications = [];
  const receiveHandlers = new Set();
  const tapHandlers = new Set();
  const notificationListeners = new Set();

  function setNotifications(nextNotifications) {
    notifications = nextNotifications;
    notificationListeners.forEach((listener) => listener());
  }

  function dismissNotification(alert) {
    setNotifications(notifications.filter((notification) => notification !== alert));
  }

  async function emitAlert(alert) {
    const results = await Promise.all([...receiveHandlers].map((handler) => handler(alert)));
    const isShown = permission === "granted" && results.includes(true);
    if (isShown) setNotifications([alert, ...notifications]);
    return isShown;
  }

  const tokenPromise = loadOrCreateToken();
  if (controlUrl) {
    tokenPromise.then((token) =>
      schedulePoll(`${controlUrl}/alerts?pushToken=${token}`, emitAlert),
    );
  }

  return {
    async requestPermission({ shouldPrompt }) {
      if (shouldPrompt && permission === "undetermined") permission = promptResult;
      return permission;
    },
    getToken: () => tokenPromise,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onTap(handler) {
      if (launchAlert) handler(launchAlert);
      launchAlert = null;
      return addHandler(tapHandlers, handler);
    },

    // The remaining functions stand in for the operating system.
    emitAlert,
    dismissNotification,
    getNotifications: () => notifications,
    subscribeToNotifications: (listener) => addHandler(notificationListeners, listener),
    tapNotification(alert) {
      dismissNotification(alert);
      tapHandlers.forEach((handler) => handler(alert));
    },
  };
}
