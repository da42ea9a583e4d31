import { useState } from "react";

import { AppText } from "../ui/AppText";
import { TextButton } from "../ui/TextButton";

/** A page cannot open the browser's settings, so the link reveals the steps to follow. */
export function SystemSettingsLink() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <TextButton
        role="link"
        label="Open system settings"
        iconName={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" role="status">
          In your browser, select the icon beside the address, open the site settings and allow
          notifications.
        </AppText>
      )}
    </>
  );
}
