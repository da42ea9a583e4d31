import { formatFlightCode } from "@chocks/core/flightCode";
import { useNavigation } from "@react-navigation/native";

import { formatDate } from "../format/dates";
import { joinDetails } from "../format/text";
import { useDeleteFlightPrompt } from "../hooks/useDeleteFlightPrompt";
import { useFlightActions } from "../state/hooks/useFlightActions";
import { IconButton } from "./ui/IconButton";
import { ScreenHeader } from "./ui/Screen";

export function FlightDetailHeader({ entry, areAlertsBlocked }) {
  const { flight, leg } = entry;
  const navigation = useNavigation();
  const { setAlertsOn } = useFlightActions();
  const promptToDelete = useDeleteFlightPrompt(entry, () => navigation.goBack());
  const areAlertsOn = flight.alertsOn && !areAlertsBlocked;

  return (
    <ScreenHeader title={joinDetails([formatFlightCode(leg), formatDate(leg.serviceDate)])}>
      <IconButton
        label="Alerts"
        role="switch"
        aria-checked={areAlertsOn}
        iconName={areAlertsOn ? "notifications" : "notifications-off-outline"}
        tone={areAlertsOn ? "bronze" : "muted"}
        disabled={areAlertsBlocked}
        onPress={() => setAlertsOn(flight.id, !flight.alertsOn)}
      />
      <IconButton label="Delete flight" iconName="trash-outline" onPress={promptToDelete} />
    </ScreenHeader>
  );
}
