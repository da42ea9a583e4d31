import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { Keyboard } from "react-native";

import { useConfirmation } from "../ConfirmationProvider";

/** Asks before the user leaves Add Flight while it `hasUnsavedInput`. */
export function useDiscardPrompt(hasUnsavedInput) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  function promptToDiscard() {
    Keyboard.dismiss();
    return requestConfirmation({
      title: "Leave without saving?",
      message: "This flight hasn't been added to My Flights.",
      confirmLabel: "Discard",
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    // Saving replaces this screen with Flight Detail.
    const isSaving = action.type === "REPLACE";
    if (isSaving || (await promptToDiscard())) navigation.dispatch(action);
  });
}
