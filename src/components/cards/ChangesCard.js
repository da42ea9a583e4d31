import { useState } from "react";
import { View } from "react-native";

import { capitalizeFirstLetter } from "../../format/text";
import { formatAge } from "../../format/times";
import { useNow } from "../../state/hooks/useNow";
import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { Section } from "../ui/Section";
import { SplitRow } from "../ui/SplitRow";
import { TextButton } from "../ui/TextButton";
import { TimelineItem } from "../ui/TimelineItem";

const COLLAPSED_CHANGE_COUNT = 5;
const TITLE_BY_CHANGE_TYPE = {
  statusChange: "Status",
  delayChange: "Timing",
  gateChange: "Gate",
  aircraftChange: "Aircraft",
  crewRisk: "Crew",
  probDrop: "Odds fell",
  probRise: "Odds rose",
};

function ChangeTimeline({ changes }) {
  const now = useNow();
  return (
    <View role="list" className="-my-2">
      {changes.map((change, index) => (
        <TimelineItem
          key={change.id}
          tone="bronze"
          density="compact"
          isPast
          isFirst={index === 0}
          isLast={index === changes.length - 1}
        >
          <View className="gap-0.5 py-2">
            <SplitRow>
              <AppText variant="captionStrong">{TITLE_BY_CHANGE_TYPE[change.type]}</AppText>
              <AppText variant="caption">
                {capitalizeFirstLetter(formatAge(change.at, now))}
              </AppText>
            </SplitRow>
            <AppText variant="prose">{change.body}</AppText>
          </View>
        </TimelineItem>
      ))}
    </View>
  );
}

/** `changes` are ordered newest first. */
export function ChangesCard({ changes }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    <Section title="What changed">
      <DividedCard>
        {changes.length > 0 ? (
          <ChangeTimeline changes={visibleChanges} />
        ) : (
          <AppText variant="reason">No big changes since you saved this flight.</AppText>
        )}
        {visibleChanges.length < changes.length && (
          <TextButton
            label="Show earlier changes"
            iconName="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </DividedCard>
    </Section>
  );
}
