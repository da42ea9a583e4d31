/**
 * Returns the epoch ms of a report's newest data. It can be long before the response, because the
 * server serves its last good report while the flight feed is down.
 */
export function getUpdateTime({ snapshot, prediction }) {
  const fetchTime = Date.parse(snapshot.fetchedAt);
  return prediction === null ? fetchTime : Math.max(fetchTime, Date.parse(prediction.generatedAt));
}

/** Compares by the time of the status, then by the time of the forecast. */
export function isOlderReport(report, otherReport) {
  const differenceMs =
    Date.parse(report.snapshot.fetchedAt) - Date.parse(otherReport.snapshot.fetchedAt);
  if (differenceMs !== 0) return differenceMs < 0;
  return getUpdateTime(report) < getUpdateTime(otherReport);
}
