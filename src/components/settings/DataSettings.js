import { useNavigation } from "@react-navigation/native";

import { playDeleteHaptic } from "../../haptics";
import { useFlightActions } from "../../state/hooks/useFlightActions";
import { useConfirmation } from "../ConfirmationProvider";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";

export function DataSettings() {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { clearAllData } = useFlightActions();

  async function handleClear() {
    const isConfirmed = await requestConfirmation({
      title: "Clear all data?",
      message:
        "Every saved flight will be removed, and all alerts will stop. This can't be undone.",
      confirmLabel: "Clear all data",
    });
    if (!isConfirmed) return;
    playDeleteHaptic();
    clearAllData();
    navigation.navigate("MyFlights");
  }

  return (
    <Section title="Your data">
      <Card>
        <TextButton
          label="Clear all data"
          tone="bad"
          iconName="trash-outline"
          onPress={handleClear}
        />
      </Card>
    </Section>
  );
}
