import { ALERT_TYPES } from "@chocks/core/apiSchemas";
import { View } from "react-native";

import { ALERT_TYPE_TEXT } from "../../format/alertTypes";
import { useNotificationPermission } from "../../state/hooks/useNotificationPermission";
import { usePreferences } from "../../state/hooks/usePreferences";
import { DividedCard } from "../ui/Card";
import { DetailRow, Rating } from "../ui/DetailRow";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { SwitchRow } from "./SwitchRow";
import { SystemSettingsLink } from "./SystemSettingsLink";

const TEXT_BY_PERMISSION = {
  granted: {
    rating: { label: "Allowed", tone: "good" },
    detail: "Alerts reach you even when Chocks is closed.",
  },
  denied: {
    rating: { label: "Blocked", tone: "bad" },
    detail: "Alerts are off because notifications are blocked for Chocks. Everything else works.",
  },
  undetermined: {
    rating: { label: "Not set up", tone: "muted" },
    detail: "Chocks needs your permission to send alerts.",
  },
  in_app: {
    rating: { label: "In the app", tone: "muted" },
    detail: "Alerts appear as banners while the app is open.",
  },
};

export function AlertSettings() {
  const { preferences, setPreference } = usePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const { rating, detail } = TEXT_BY_PERMISSION[permission];
  const isDenied = permission === "denied";

  return (
    <Section title="Alerts">
      <DividedCard>
        <View className="gap-3">
          <DetailRow title="Notifications" detail={detail}>
            <Rating {...rating} />
          </DetailRow>
          {isDenied && <SystemSettingsLink />}
          {permission === "undetermined" && (
            <TextButton
              label="Allow notifications"
              iconName="chevron-forward"
              onPress={requestPermission}
            />
          )}
        </View>
        {ALERT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...ALERT_TYPE_TEXT[type]}
            value={preferences[type]}
            disabled={isDenied}
            onChange={(isOn) => setPreference(type, isOn)}
          />
        ))}
      </DividedCard>
    </Section>
  );
}
