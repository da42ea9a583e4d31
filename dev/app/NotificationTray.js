import { useSyncExternalStore } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

// System notifications do not use the app's theme.
const styles = StyleSheet.create({
  tray: {
    position: "absolute",
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    alignItems: "center",
    gap: 8,
    pointerEvents: "box-none",
  },
  notification: {
    width: "100%",
    maxWidth: 420,
    flexDirection: "row",
    borderRadius: 18,
    backgroundColor: "#2C2C2E",
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.3)",
  },
  content: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
  dismissButton: { width: 48, alignItems: "center", justifyContent: "center" },
  title: { color: "#FFFFFF", fontSize: 14, fontWeight: "600" },
  body: { color: "#FFFFFF", fontSize: 14 },
});

/** Draws the local push channel's notifications, as the operating system would. */
export function NotificationTray({ push }) {
  const alerts = useSyncExternalStore(push.subscribeToNotifications, push.getNotifications);
  if (alerts.length === 0) return null;

  return (
    <View role="region" aria-label="System notifications" style={styles.tray}>
      {alerts.map((alert) => (
        <View key={alert.id} style={styles.notification}>
          <Pressable
            role="button"
            aria-label={`Chocks notification: ${alert.body}`}
            style={styles.content}
            onPress={() => push.tapNotification(alert)}
          >
            <Text style={styles.title}>Chocks</Text>
            <Text style={styles.body}>{alert.body}</Text>
          </Pressable>
          <Pressable
            role="button"
            aria-label="Dismiss notification"
            style={styles.dismissButton}
            onPress={() => push.dismissNotification(alert)}
          >
            <Text style={styles.title}>✕</Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
