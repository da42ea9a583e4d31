import { useEffect } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ALERT_TYPE_TEXT } from "../format/alertTypes";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAlertBanner } from "../state/hooks/useAlertBanner";
import { AppText } from "./ui/AppText";
import { Entrance } from "./ui/Entrance";
import { IconButton } from "./ui/IconButton";

const DISMISS_TIMEOUT_MS = 20_000;

/** Shows the alerts that the app raises itself when there is no push channel. */
export function AlertBanner({ onOpenFlight }) {
  const { alert, dismissAlert } = useAlertBanner();
  const { top } = useSafeAreaInsets();
  useAnnouncement(alert?.body);

  useEffect(() => {
    if (alert === null) return;
    const timeoutId = setTimeout(dismissAlert, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [alert, dismissAlert]);

  if (alert === null) return null;

  function handlePress() {
    dismissAlert();
    onOpenFlight(alert.flightId);
  }

  return (
    <View className="absolute inset-x-3 mt-2" style={{ top }}>
      <Entrance key={alert.id}>
        <View
          role="alert"
          className="flex-row rounded-card border border-bronze bg-sheet shadow-overlay"
        >
          <Pressable
            role="button"
            onPress={handlePress}
            className="flex-1 gap-1 py-3.5 pl-4 active:opacity-60"
          >
            <AppText variant="label">{ALERT_TYPE_TEXT[alert.type].label}</AppText>
            <AppText>{alert.body}</AppText>
          </Pressable>
          <IconButton label="Dismiss alert" iconName="close" tone="muted" onPress={dismissAlert} />
        </View>
      </Entrance>
    </View>
  );
}
