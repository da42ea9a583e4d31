import { formatAircraftAge } from "../../format/aircraft";
import { useNow } from "../../state/hooks/useNow";
import { AppText } from "../ui/AppText";
import { DividedCard } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Section } from "../ui/Section";
import { UnknownRow } from "./UnknownRow";

const CHARGING_LABELS = { likely: "Likely", possible: "Possible", unlikely: "Unlikely" };

function AircraftFact({ title, value, variant }) {
  if (!value) return <UnknownRow title={title} />;
  return (
    <DetailRow title={title}>
      <AppText variant={variant}>{value}</AppText>
    </DetailRow>
  );
}

export function AircraftCard({ report }) {
  const now = useNow();
  const {
    typeName,
    typeCode,
    registration,
    builtYear = null,
    chargingLikelihood,
    binNote,
  } = report.aircraft ?? {};

  return (
    <Section title="Aircraft">
      <DividedCard>
        <AircraftFact title="Type" value={typeName ?? typeCode} />
        <AircraftFact title="Registration" value={registration} variant="code" />
        <AircraftFact title="Age" value={formatAircraftAge(builtYear, now)} />
        <AircraftFact title="Charging ports" value={CHARGING_LABELS[chargingLikelihood]} />
        {binNote ? (
          <DetailRow title="Overhead bins" detail={binNote} />
        ) : (
          <UnknownRow title="Overhead bins" />
        )}
      </DividedCard>
    </Section>
  );
}
