import { View } from "react-native";

import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { Section } from "../ui/Section";

const HEADING_BY_FIELD = {
  happening: "What's happening",
  expect: "What to expect",
  todo: "What to do",
};

export function SummaryCard({ report: { summary } }) {
  return (
    <Section title={summary.isModelWritten ? "AI summary" : "Summary"}>
      <DividedCard>
        {Object.entries(HEADING_BY_FIELD).map(([field, heading]) => (
          <View key={field} className="gap-0.5">
            <AppText variant="strong" headingLevel={3}>
              {heading}
            </AppText>
            <AppText variant="prose" selectable>
              {summary[field]}
            </AppText>
          </View>
        ))}
      </DividedCard>
    </Section>
  );
}
