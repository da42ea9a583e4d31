import { useState } from "react";
import { View } from "react-native";

import {
  describeBand,
  describePeriods,
  findHeadlineBand,
  formatHorizon,
} from "../../format/trackRecord";
import { useTrackRecord } from "../../state/hooks/useTrackRecord";
import { CardErrorBoundary } from "../ErrorBoundaries";
import { ErrorNotice } from "../ErrorNotice";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { Section } from "../ui/Section";
import { SegmentedControl } from "../ui/SegmentedControl";
import { SkeletonCard } from "../ui/SkeletonCard";
import { CalibrationChart } from "./CalibrationChart";

const HORIZON_LABEL = "Time before departure";

function TrackRecordCard({ trackRecord }) {
  const horizons = trackRecord.horizons.filter(
    ({ horizonMin, bands }) => horizonMin > 0 && bands.length > 0,
  );
  const [selectedHorizonMin, setSelectedHorizonMin] = useState(null);
  if (horizons.length === 0)
    return <AppText variant="reason">Nothing has been measured yet.</AppText>;

  const defaultHorizon = horizons[Math.floor(horizons.length / 2)];
  const horizon =
    horizons.find(({ horizonMin }) => horizonMin === selectedHorizonMin) ?? defaultHorizon;
  const headlineBand = findHeadlineBand(horizon.bands);
  const options = horizons.map(({ horizonMin }) => ({
    value: horizonMin,
    label: formatHorizon(horizonMin),
  }));

  return (
    <Card>
      <AppText variant="heading">{describeBand(headlineBand)}</AppText>
      <CalibrationChart bands={horizon.bands} highlightedBand={headlineBand} />
      <Divider />
      <View className="gap-2">
        <AppText variant="strong">{HORIZON_LABEL}</AppText>
        <SegmentedControl
          label={HORIZON_LABEL}
          options={options}
          value={horizon.horizonMin}
          onChange={setSelectedHorizonMin}
        />
      </View>
      <AppText variant="caption">{describePeriods(trackRecord.periods)}</AppText>
    </Card>
  );
}

function TrackRecordContent() {
  const { trackRecord, errorCode, refresh } = useTrackRecord();
  if (trackRecord !== null) return <TrackRecordCard trackRecord={trackRecord} />;
  if (errorCode !== null)
    return <ErrorNotice errorCode={errorCode} tone="muted" onRetry={refresh} />;
  return <SkeletonCard label="Loading the track record" />;
}

export function TrackRecordSection() {
  return (
    <Section title="Track record">
      <CardErrorBoundary>
        <TrackRecordContent />
      </CardErrorBoundary>
    </Section>
  );
}
