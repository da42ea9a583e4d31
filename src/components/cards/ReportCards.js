import { useDeferredValue } from "react";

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
const INITIAL_CARD_COUNT = 2;

/** The cards of Flight Detail, in order, for an `entry` that has a report. */
export function ReportCards({ entry: { flight, report, changes, isCompleted } }) {
  const cards = report.snapshot.status === "cancelled" ? CANCELLED_FLIGHT_CARDS : ALL_CARDS;
  // The cards below the viewport render after the first paint, so the screen opens sooner.
  const maxCardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const visibleCards = Object.entries(cards).slice(0, maxCardCount);

  return visibleCards.map(([name, ReportCard]) => (
    <CardErrorBoundary key={name} resetKey={report}>
      <ReportCard
        report={report}
        flightId={flight.id}
        changes={changes}
        isCompleted={isCompleted}
      />
    </CardErrorBoundary>
  ));
}
