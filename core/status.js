/** A departure or arrival is late from this many minutes after schedule (14 CFR 234.2). */
export const LATE_THRESHOLD_MIN = 15;

export const STATUS_LABELS = {
  scheduled: "Scheduled",
  boarding: "Boarding",
  departed: "Departed",
  airborne: "Airborne",
  landed: "Landed",
  arrived: "Arrived",
  delayed: "Delayed",
  cancelled: "Cancelled",
  diverted: "Diverted",
};

const DEPARTED_STATUSES = ["departed", "airborne", "landed", "arrived", "diverted"];

/** Returns whether `delayMin` counts as late. An unknown (null) delay does not. */
export function isLate(delayMin) {
  return delayMin !== null && delayMin >= LATE_THRESHOLD_MIN;
}

/** "delayed" replaces only "scheduled": from boarding on, the status is the phase. */
export function deriveStatus(phase, depDelayMin) {
  return phase === "scheduled" && isLate(depDelayMin) ? "delayed" : phase;
}

export function hasDeparted(status) {
  return DEPARTED_STATUSES.includes(status);
}

/** "On time" requires live data; a timetable entry alone is "Scheduled". */
export function getStatusLabel({ status, isLive }) {
  return status === "scheduled" && isLive ? "On time" : STATUS_LABELS[status];
}

/** Returns the best known gate departure of a snapshot or flight record. */
export function getDepartureTime({ actDep, estDep, schedDep }) {
  return actDep ?? estDep ?? schedDep;
}

/** Returns the best known gate arrival of a snapshot or flight record. */
export function getArrivalTime({ actArr, estArr, schedArr }) {
  return actArr ?? estArr ?? schedArr;
}

/** Returns the delay that matters now: departure delay at the gate, arrival delay afterwards. */
export function getCurrentDelayMin({ status, depDelayMin, arrDelayMin }) {
  if (status === "cancelled" || status === "diverted") return null;
  if (status === "landed" || status === "arrived") return arrDelayMin;
  return hasDeparted(status) ? (arrDelayMin ?? depDelayMin) : depDelayMin;
}

export function isRunningLate(flightState) {
  return flightState.status === "delayed" || isLate(getCurrentDelayMin(flightState));
}

/** Returns whether a report's flight will not reach its destination as planned. */
export function isDisrupted({ snapshot }) {
  return snapshot.status === "cancelled" || snapshot.status === "diverted";
}
