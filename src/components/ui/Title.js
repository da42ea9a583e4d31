import { Text } from "react-native";

import { AppText } from "./AppText";

/** A display title whose last words, `emphasis`, are italic. */
export function Title({ text, emphasis, ...textProps }) {
  return (
    <AppText variant="title" {...textProps}>
      {text} <Text className="font-display-italic">{emphasis}</Text>
    </AppText>
  );
}
