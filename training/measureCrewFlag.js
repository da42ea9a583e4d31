// Replays history and prints how often the crew flag rises and the outcomes of flagged flights.
// The method and the figures are in docs/operations.md.
import { getMinutesBetween, MS_PER_MINUTE } from "@chocks/core/time";
import { estimateCrewDuty } from "@chocks/server/operations/estimateCrewDuty";
import { projectRotation } from "@chocks/server/operations/projectRotation";
import { mean, range } from "d3-array";

import {
  createHistoryCommand,
  parseDateRange,
  readHistoryOptions,
  runCommand,
} from "./commandLine.js";
import { formatTable } from "./evaluation/formatTable.js";
import { isInDateRange } from "./evaluation/replayForecasts.js";
import { getArrivalDelayMin, MIN_PLANNED_TURN_MIN } from "./history/outcomes.js";
import { InputError } from "./inputError.js";
import { createReplay } from "./replay/createReplay.js";

const HORIZON_MS = 30 * MS_PER_MINUTE;
const FIRST_CHECK_LEAD_MS = 360 * MS_PER_MINUTE;
const CHECK_INTERVAL_MS = 30 * MS_PER_MINUTE;
const DISRUPTED_DELAY_MIN = 180;
const COMPARISON_DELAY_MIN = 60;

function checkFlight(replay, flight, now) {
  const facts = replay.getFacts(flight, now);
  const projection = projectRotation(facts);
  return {
    flight,
    isFlagged: estimateCrewDuty(facts, projection).crewReplacementRisk === true,
    isSwapped: (projection.plannedTurnMin ?? Infinity) < MIN_PLANNED_TURN_MIN,
    projectedDelayMin: getMinutesBetween(flight.schedDep, projection.predictedDep),
  };
}

/** Checks at every interval, and one minute before the departure or the cancellation. */
function checkUntilDeparture(replay, flight) {
  const lastCheckAt = (flight.actDep ?? flight.schedDep) - MS_PER_MINUTE;
  const checkTimes = range(flight.schedDep - FIRST_CHECK_LEAD_MS, lastCheckAt, CHECK_INTERVAL_MS);
  const isFlagged = [...checkTimes, lastCheckAt].some(
    (now) => checkFlight(replay, flight, now).isFlagged,
  );
  return { flight, isFlagged };
}

function isDisrupted({ flight }) {
  return flight.phase === "cancelled" || (getArrivalDelayMin(flight) ?? 0) >= DISRUPTED_DELAY_MIN;
}

function getDisruptedPercent(checks) {
  return 100 * mean(checks, (check) => Number(isDisrupted(check)));
}

function formatFigure(value, digitCount) {
  return Number.isFinite(value) ? value.toFixed(digitCount) : "n/a";
}

function summarizeChecks(label, checks) {
  const flaggedChecks = checks.filter((check) => check.isFlagged);
  const flaggedDisruptedPercent = getDisruptedPercent(flaggedChecks);
  const otherDisruptedPercent = getDisruptedPercent(checks.filter((check) => !check.isFlagged));
  return {
    Checked: label,
    Flights: checks.length,
    Flagged: flaggedChecks.length,
    "Flagged %": formatFigure((100 * flaggedChecks.length) / checks.length, 2),
    "Disrupted % of flagged": formatFigure(flaggedDisruptedPercent, 1),
    "Disrupted % of others": formatFigure(otherDisruptedPercent, 1),
    Ratio: formatFigure(flaggedDisruptedPercent / otherDisruptedPercent, 1),
  };
}

async function measureCrewFlag({ dates, ...historyOptions }) {
  const replay = createReplay(await readHistoryOptions(historyOptions));
  const flights = replay.flights.filter(
    (flight) => flight.registration !== null && isInDateRange(flight, dates),
  );
  if (flights.length === 0) {
    throw new InputError(`No flight with a tail number is in --dates ${dates.from}..${dates.to}.`);
  }

  const anyTimeChecks = flights.map((flight) => checkUntilDeparture(replay, flight));
  const horizonChecks = flights
    .map((flight) => checkFlight(replay, flight, flight.schedDep - HORIZON_MS))
    .filter((check) => !check.isSwapped);
  const lateChecks = horizonChecks.filter(
    (check) => check.projectedDelayMin >= COMPARISON_DELAY_MIN,
  );
  console.log(
    formatTable("Crew flag. Disrupted means cancelled or at least 3 hours late.", [
      summarizeChecks("Any time before leaving", anyTimeChecks),
      summarizeChecks("30 min before schedule", horizonChecks),
      summarizeChecks("The same, projected 1 h late", lateChecks),
    ]),
  );
}

await runCommand(
  createHistoryCommand("measureCrewFlag")
    .requiredOption("--dates <range>", "FROM..TO service dates to measure", parseDateRange)
    .action(measureCrewFlag),
);
