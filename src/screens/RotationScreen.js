import { View } from "react-native";

import { MissingFlight } from "../components/MissingFlight";
import { RotationLeg } from "../components/RotationLeg";
import { SyncNotices } from "../components/SyncNotices";
import { AppText } from "../components/ui/AppText";
import { PullToRefresh } from "../components/ui/PullToRefresh";
import { Screen, ScreenBody, ScreenHeader } from "../components/ui/Screen";
import { Section } from "../components/ui/Section";
import { Title } from "../components/ui/Title";
import { describeRotation } from "../format/operations";
import { formatLastUpdate } from "../format/times";
import { useClockOptions } from "../hooks/useClockOptions";
import { useFlightRefresh } from "../state/hooks/useFlightRefresh";
import { useNow } from "../state/hooks/useNow";
import { useSavedFlight } from "../state/hooks/useSavedFlight";

function Rotation({ entry: { flight, leg, report } }) {
  const now = useNow();
  const { refresh, errorCode } = useFlightRefresh(flight.id);
  const clockOptions = useClockOptions(leg.serviceDate);
  const rotation = report?.ops?.rotation ?? [];

  return (
    <Screen>
      <ScreenHeader title={report?.snapshot.registration} />
      {/* The content has no control, so the scroll view takes keyboard focus itself. */}
      <ScreenBody tabIndex={0} refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <View className="gap-1">
          <Title text="Your aircraft's" emphasis="day" headingLevel={1} />
          <AppText variant="reason">{describeRotation(rotation)}</AppText>
        </View>
        <SyncNotices refreshErrorCode={errorCode} failedLeg={leg} onRetry={refresh} />
        {rotation.length > 0 && (
          <Section title="Rotation">
            <View role="list">
              {rotation.map((rotationLeg, index) => (
                <RotationLeg
                  key={`${rotationLeg.code} ${rotationLeg.dep}`}
                  leg={rotationLeg}
                  clockOptions={clockOptions}
                  isFirst={index === 0}
                  isLast={index === rotation.length - 1}
                />
              ))}
            </View>
          </Section>
        )}
        <AppText variant="caption">{formatLastUpdate(flight.lastFetchedAt, now)}</AppText>
      </ScreenBody>
    </Screen>
  );
}

export function RotationScreen({ route }) {
  const entry = useSavedFlight(route.params.flightId);
  return entry === null ? <MissingFlight /> : <Rotation entry={entry} />;
}
