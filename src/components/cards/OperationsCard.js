import { useNavigation } from "@react-navigation/native";

import { describeCrewDuty, describeInbound, describeTurn } from "../../format/operations";
import { useClockOptions } from "../../hooks/useClockOptions";
import { DividedCard } from "../ui/Card";
import { DetailRow, Rating } from "../ui/DetailRow";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { UnknownRow } from "./UnknownRow";

function RatedRow({ title, detail, rating }) {
  return (
    <DetailRow title={title} detail={detail}>
      {rating && <Rating {...rating} />}
    </DetailRow>
  );
}

function RotationLink({ rotation, flightId }) {
  const navigation = useNavigation();
  if (rotation.length === 0) return <UnknownRow title="Rotation" />;

  const airportCodes = [rotation[0].from, ...rotation.map((leg) => leg.to)];
  return (
    <TextButton
      label="See your aircraft's day"
      detail={airportCodes.join(" → ")}
      iconName="chevron-forward"
      onPress={() => navigation.navigate("Rotation", { flightId })}
    />
  );
}

export function OperationsCard({ report, flightId }) {
  const { leg, ops } = report;
  const clockOptions = useClockOptions(leg.serviceDate);

  return (
    <Section title="Operations">
      {ops === null ? (
        <DividedCard>
          <UnknownRow title="Inbound, turn and crew" />
        </DividedCard>
      ) : (
        <DividedCard>
          <RatedRow {...describeInbound(report, clockOptions)} />
          <RatedRow title="Turn" {...describeTurn(ops)} />
          <RatedRow title="Crew duty" {...describeCrewDuty(ops)} />
          <RotationLink rotation={ops.rotation} flightId={flightId} />
        </DividedCard>
      )}
    </Section>
  );
}
