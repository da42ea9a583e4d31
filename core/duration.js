function formatCount(count, unit) {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

/** Formats a non-negative duration for a sentence: "40 minutes", "1 hour 5 minutes". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatCount(minutes, "minute");
  if (minutes === 0) return formatCount(hours, "hour");
  return `${formatCount(hours, "hour")} ${formatCount(minutes, "minute")}`;
}

/** Formats a non-negative duration for a label: "40 min", "1 h 5 min". */
export function formatShortDuration(totalMinutes) {
  return formatDuration(totalMinutes)
    .replace(/hours?/, "h")
    .replace(/minutes?/, "min");
}
