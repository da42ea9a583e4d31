import { CardErrorBoundary } from "../ErrorBoundaries";
import { AircraftCard } from "./AircraftCard";
import { ChangesCard } from "./ChangesCard";
import { OperationsCard } from "./OperationsCard";
import { OutlookCard } from "./OutlookCard";
import { ProbabilityCard } from "./ProbabilityCard";
import { StatusCard } from "./StatusCard";
import { SummaryCard } from "./SummaryCard";
import { WeatherCards } from "./WeatherCards";

const ALL_CARDS = {
  StatusCard,
  ProbabilityCard,
  OutlookCard,
  SummaryCard,
  OperationsCard,
  AircraftCard,
  WeatherCards,
  ChangesCard,
};
const CANCELLED_FLIGHT_CARDS = { StatusCard, SummaryCard };

/** The cards of Flight Detail, in order, for an `entry` that has a report. */
export function ReportCards({ entry: { flight, report, changes } }) {
  const cards = report.snapshot.status === "cancelled" ? CANCELLED_FLIGHT_CARDS : ALL_CARDS;
  return Object.entries(cards).map(([name, ReportCard]) => (
    <CardErrorBoundary key={name} resetKey={report}>
      <ReportCard report={report} flightId={flight.id} changes={changes} />
    </CardErrorBoundary>
  ));
}
