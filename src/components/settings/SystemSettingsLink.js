import { openSettings } from "expo-linking";

import { TextButton } from "../ui/TextButton";

export function SystemSettingsLink() {
  return (
    <TextButton
      role="link"
      label="Open system settings"
      iconName="open-outline"
      onPress={() => openSettings()}
    />
  );
}
