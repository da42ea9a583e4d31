// One rule for each type of change. A rule's baseline is the value that the user was last told.
//   initialValue                              the value assumed while no report gives one
//   readValue(report, lastValue)              the current value, or lastValue if the report lacks it
//   describeChange(baseline, value, report)   the message, or null if there is nothing to tell
//   advanceBaseline(baseline, value)          the next baseline when there is nothing to tell
import {
  formatAircraftChange,
  formatCrewRisk,
  formatDelayChange,
  formatGateChange,
  formatProbabilityChange,
  formatRetiming,
  formatStatusChange,
} from "./changeMessages.js";
import { getCrewRisk } from "./operations.js";
import { hasDeparted, isDisrupted } from "./status.js";
import { addMinutesToIsoTime, getMinutesBetween } from "./time.js";

const DELAY_CHANGE_THRESHOLD_MIN = 15;
const PROBABILITY_CHANGE_THRESHOLD_POINTS = 15;
const PHASE_INDEX_BY_STATUS = {
  scheduled: 0,
  delayed: 0,
  boarding: 1,
  departed: 2,
  airborne: 3,
  diverted: 4,
  landed: 5,
  arrived: 6,
};

function isSignificantShift(shiftMin) {
  return Math.abs(shiftMin) >= DELAY_CHANGE_THRESHOLD_MIN;
}

function adoptValue(_baseline, value) {
  return value;
}

/** A feed that drops a status falls back to the timetable or to an earlier phase. */
function isStatusDropped({ status, isLive }, lastStatus) {
  if (status === "cancelled" || status === "diverted") return false;
  if (lastStatus === "cancelled") return !isLive;
  if (status === "scheduled" && !isLive) return true;
  // A flight can really go back to waiting at the gate until it takes off.
  if (status === "delayed" && (lastStatus === "boarding" || lastStatus === "departed")) {
    return !isLive;
  }
  return PHASE_INDEX_BY_STATUS[status] < PHASE_INDEX_BY_STATUS[lastStatus];
}

const statusChange = {
  initialValue: "scheduled",
  readValue: ({ snapshot }, lastStatus) =>
    isStatusDropped(snapshot, lastStatus) ? lastStatus : snapshot.status,
  describeChange: (baseline, status, report) =>
    status === baseline ? null : formatStatusChange(baseline, status, report),
  advanceBaseline: adoptValue,
};

const delayChange = {
  initialValue: { delayMin: 0, isArrival: false, schedDep: null },
  readValue({ snapshot }, lastValue) {
    const { status, isLive, schedDep, depDelayMin, arrDelayMin } = snapshot;
    if (hasDeparted(status) && arrDelayMin !== null) {
      return { delayMin: arrDelayMin, isArrival: true, schedDep };
    }
    const isAtGate = isLive && !hasDeparted(status);
    if (lastValue.isArrival && !isAtGate) return lastValue;
    // A delay against the previous schedule says nothing about a new schedule.
    const fallbackDelayMin = schedDep === lastValue.schedDep ? lastValue.delayMin : 0;
    return { delayMin: depDelayMin ?? fallbackDelayMin, isArrival: false, schedDep };
  },
  describeChange(baseline, value, report) {
    if (isDisrupted(report)) return null;
    if (value.isArrival || value.schedDep === baseline.schedDep) {
      if (!isSignificantShift(value.delayMin - baseline.delayMin)) return null;
      return formatDelayChange(baseline.delayMin, value, report);
    }
    const previousDeparture = addMinutesToIsoTime(baseline.schedDep, baseline.delayMin);
    const departure = addMinutesToIsoTime(value.schedDep, value.delayMin);
    if (!isSignificantShift(getMinutesBetween(previousDeparture, departure))) return null;
    return formatRetiming(previousDeparture, departure, report);
  },
  advanceBaseline: (baseline) => baseline,
};

/** `direction` is -1 for a fall from the highest value, and 1 for a rise from the lowest. */
function createProbabilityRule({ direction, selectExtreme }) {
  return {
    initialValue: null,
    readValue: ({ prediction }, lastPercent) => prediction?.onTimeProb ?? lastPercent,
    describeChange(baseline, percent, report) {
      if (baseline === null || report.prediction === null || isDisrupted(report)) return null;
      if ((percent - baseline) * direction < PROBABILITY_CHANGE_THRESHOLD_POINTS) return null;
      return formatProbabilityChange(baseline, percent, report);
    },
    advanceBaseline: (baseline, percent) =>
      baseline === null ? percent : selectExtreme(baseline, percent),
  };
}

const crewRisk = {
  initialValue: false,
  readValue: ({ ops }, wasAtRisk) => (ops === null ? null : getCrewRisk(ops)) ?? wasAtRisk,
  describeChange(wasAtRisk, isAtRisk, report) {
    if (isDisrupted(report) || hasDeparted(report.snapshot.status)) return null;
    return isAtRisk && !wasAtRisk ? formatCrewRisk(report) : null;
  },
  advanceBaseline: adoptValue,
};

function compareGates(previousGate, gate) {
  return gate === previousGate ? null : { previousGate, gate };
}

const gateChange = {
  initialValue: { depGate: null, arrGate: null },
  readValue: ({ snapshot }, lastGates) => ({
    depGate: snapshot.depGate ?? lastGates.depGate,
    arrGate: snapshot.arrGate ?? lastGates.arrGate,
  }),
  describeChange(baseline, gates, report) {
    if (isDisrupted(report)) return null;
    const departure = hasDeparted(report.snapshot.status)
      ? null
      : compareGates(baseline.depGate, gates.depGate);
    // The first departure gate tells a traveller where to go. The first arrival gate does not.
    const arrival =
      baseline.arrGate === null ? null : compareGates(baseline.arrGate, gates.arrGate);
    return departure || arrival ? formatGateChange({ departure, arrival }, report) : null;
  },
  advanceBaseline: adoptValue,
};

const aircraftChange = {
  initialValue: null,
  readValue: ({ snapshot }, lastRegistration) => snapshot.registration ?? lastRegistration,
  describeChange(baseline, registration, report) {
    if (baseline === null || registration === baseline || isDisrupted(report)) return null;
    return formatAircraftChange(baseline, registration, report);
  },
  advanceBaseline: adoptValue,
};

export const CHANGE_RULES = {
  statusChange,
  delayChange,
  gateChange,
  aircraftChange,
  crewRisk,
  probDrop: createProbabilityRule({ direction: -1, selectExtreme: Math.max }),
  probRise: createProbabilityRule({ direction: 1, selectExtreme: Math.min }),
};
