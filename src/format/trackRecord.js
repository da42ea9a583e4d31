import { formatShortDuration } from "@chocks/core/duration";
import { MINUTES_PER_DAY } from "@chocks/core/time";

import { formatDateWithYear } from "./dates";

const HEADLINE_FORECAST_PERCENT = 80;

/** Returns a label for `horizonMin` minutes before departure, such as "2 h" or "3 days". */
export function formatHorizon(horizonMin) {
  const dayCount = Math.round(horizonMin / MINUTES_PER_DAY);
  return dayCount >= 2 ? `${dayCount} days` : formatShortDuration(horizonMin);
}

/** Returns the band whose forecast is nearest 80%. `bands` must not be empty. */
export function findHeadlineBand(bands) {
  const distances = bands.map((band) => Math.abs(band.forecastPercent - HEADLINE_FORECAST_PERCENT));
  return bands[distances.indexOf(Math.min(...distances))];
}

export function describeBand({ forecastPercent, onTimePercent }) {
  return `When Chocks said ${Math.round(forecastPercent)}%, ${Math.round(onTimePercent)}% arrived on time.`;
}

export function describePeriods(periods) {
  const descriptions = periods.map(({ scope, from, to, flightCount }) => {
    const dateRange = `${formatDateWithYear(from)} to ${formatDateWithYear(to)}`;
    return `${flightCount.toLocaleString("en-US")} ${scope} from ${dateRange}`;
  });
  return `Measured on ${descriptions.join(" and ")}. The forecast never learned from any of them.`;
}
