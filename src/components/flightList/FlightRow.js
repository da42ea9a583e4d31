import { formatFlightCode } from "@chocks/core/flightCode";
import { useNavigation } from "@react-navigation/native";
import { memo, useRef, useState } from "react";
import { Pressable } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { describeFlightRow } from "../../format/flightList";
import { useClockOptions } from "../../hooks/useClockOptions";
import { useDeleteFlightPrompt } from "../../hooks/useDeleteFlightPrompt";
import { useNow } from "../../state/hooks/useNow";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { CompactFlightCard, FeaturedFlightCard } from "./FlightCards";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete flight" }];
// Swipeable clips by default, which would cut off the card's shadow.
const SWIPEABLE_STYLE = { overflow: "visible" };

function DeleteAction({ leg, isRevealed, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`Delete ${formatFlightCode(leg)}`}
      aria-hidden={!isRevealed}
      disabled={!isRevealed}
      onPress={onPress}
      className="ml-3 w-22 items-center justify-center gap-1 rounded-card bg-bad active:opacity-70"
    >
      <Icon name="trash-outline" tone="paper" />
      <AppText variant="captionStrong" tone="paper" maxFontSizeMultiplier={1.6}>
        Delete
      </AppText>
    </Pressable>
  );
}

/** A saved flight. A tap opens it; a swipe or a screen reader action deletes it. */
export const FlightRow = memo(function FlightRow({ entry, isFeatured }) {
  const navigation = useNavigation();
  const now = useNow();
  const clockOptions = useClockOptions(entry.leg.serviceDate);
  const promptToDelete = useDeleteFlightPrompt(entry);
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const row = describeFlightRow(entry, { now, clockOptions });
  const FlightCard = isFeatured ? FeaturedFlightCard : CompactFlightCard;

  function handlePress() {
    // A swipe with a mouse also ends in a press event.
    if (!isSwiped) navigation.navigate("FlightDetail", { flightId: entry.flight.id });
  }

  function handleDelete() {
    swipeableRef.current.close();
    promptToDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={SWIPEABLE_STYLE}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <DeleteAction leg={entry.leg} isRevealed={isSwiped} onPress={handleDelete} />
      )}
    >
      <Pressable
        role="button"
        aria-label={row.accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
        className="rounded-card active:scale-98"
      >
        <FlightCard entry={entry} row={row} />
      </Pressable>
    </Swipeable>
  );
});
