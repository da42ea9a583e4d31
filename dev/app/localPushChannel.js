import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const TOKEN_STORAGE_KEY = "localPushChannel/token";
const POLL_INTERVAL_MS = 1000;

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

async function rotateToken() {
  const token = `local-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function getToken() {
  return (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? rotateToken();
}

async function fetchQueuedAlerts(controlUrl) {
  try {
    const response = await fetch(`${controlUrl}/alerts?pushToken=${await getToken()}`);
    return response.ok ? (await response.json()).alerts : [];
  } catch {
    // The alerts stay queued while the device is offline or the server restarts.
    return [];
  }
}

function schedulePoll(controlUrl, emitAlert) {
  setTimeout(async () => {
    for (const alert of await fetchQueuedAlerts(controlUrl)) await emitAlert(alert);
    schedulePoll(controlUrl, emitAlert);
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

  if (controlUrl) schedulePoll(controlUrl, emitAlert);

  return {
    async requestPermission({ shouldPrompt }) {
      if (shouldPrompt && permission === "undetermined") permission = promptResult;
      return permission;
    },
    getToken,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onTap(handler) {
      if (launchAlert) handler(launchAlert);
      launchAlert = null;
      return addHandler(tapHandlers, handler);
    },

    // The remaining functions stand in for the operating system.
    emitAlert,
    rotateToken,
    dismissNotification,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    getNotifications: () => notifications,
    subscribeToNotifications: (listener) => addHandler(notificationListeners, listener),
    tapNotification(alert) {
      dismissNotification(alert);
      tapHandlers.forEach((handler) => handler(alert));
    },
  };
}
