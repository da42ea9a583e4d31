// Reads an airport closure NOTAM such as "!SNA 11/020 SNA AD AP CLSD DLY 0730-1415 ...".
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

const EXPANDED_DAY_COUNT = 14;
const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];

const CLOSURE_PATTERN = /\b(?:AD|AP) CLSD\b ?(?<conditions>.*)/;
const AIRLINE_TRAFFIC_PATTERN = /^TO (ALL )?(ACFT|TFC|SKED|AIR CARRIERS?|FIXED WING|ARR|DEP)\b/;
const SIZE_RESTRICTION_PATTERN = /\b(WINGSPAN|MORE THAN|GREATER THAN|OVER)\b/;
const AIRLINE_EXEMPTION_PATTERN = /\b(?<!NON[ -]|NON[ -]SKED |UNSKED )(SKED|AIR CARRIER|PART 121)/;
const DAYS_TOKEN_PATTERN = new RegExp(`^(DLY|(${WEEKDAYS.join("|")})(-(${WEEKDAYS.join("|")}))?)$`);
const HOURS_TOKEN_PATTERN = /^([01]\d|2[0-4])[0-5]\d-([01]\d|2[0-4])[0-5]\d$/;
const SUNRISE_OR_SUNSET_PATTERN = /\b(SR|SS)-|-(SR|SS)\b/;

// "CLSD TO x" closes the airport only to class x, and "EXC y" exempts class y.
function affectsAirlines(conditions) {
  const [restriction, exemptions = ""] = conditions.split(/\bEXC\b/);
  if (AIRLINE_EXEMPTION_PATTERN.test(exemptions)) return false;
  if (!restriction.startsWith("TO ")) return true;
  return AIRLINE_TRAFFIC_PATTERN.test(restriction) && !SIZE_RESTRICTION_PATTERN.test(restriction);
}

function includesWeekday(daysToken, weekdayIndex) {
  if (daysToken === "DLY") return true;
  const [first, last = first] = daysToken.split("-").map((name) => WEEKDAYS.indexOf(name));
  if (first <= last) return weekdayIndex >= first && weekdayIndex <= last;
  return weekdayIndex >= first || weekdayIndex <= last;
}

function parseTimeOfDayMs(hhmm) {
  return Number(hhmm.slice(0, 2)) * MS_PER_HOUR + Number(hhmm.slice(2)) * MS_PER_MINUTE;
}

// In "MON-FRI 0500-1300 SAT SUN 0600-1200", each hour range applies to the days listed before it.
function parseRecurrences(conditions) {
  const recurrences = [];
  const tokens = conditions.split(/[ ,.]+/);
  let daysTokens = ["DLY"];
  for (const [index, token] of tokens.entries()) {
    if (DAYS_TOKEN_PATTERN.test(token)) {
      const continuesList = DAYS_TOKEN_PATTERN.test(tokens[index - 1]);
      daysTokens = continuesList ? [...daysTokens, token] : [token];
    } else if (HOURS_TOKEN_PATTERN.test(token)) {
      const [startMs, endMs] = token.split("-").map(parseTimeOfDayMs);
      recurrences.push({
        daysTokens,
        startMs,
        endMs: endMs > startMs ? endMs : endMs + MS_PER_DAY,
      });
    }
  }
  return recurrences;
}

// Hours and weekdays are UTC. Expansion starts yesterday, whose hours may run past midnight.
function expandRecurrences(recurrences, now) {
  const yesterdayStart = (Math.floor(now / MS_PER_DAY) - 1) * MS_PER_DAY;
  const dayStarts = Array.from(
    { length: EXPANDED_DAY_COUNT + 1 },
    (_, dayIndex) => yesterdayStart + dayIndex * MS_PER_DAY,
  );
  return dayStarts.flatMap((dayStart) => {
    const weekdayIndex = new Date(dayStart).getUTCDay();
    return recurrences
      .filter(({ daysTokens }) => daysTokens.some((token) => includesWeekday(token, weekdayIndex)))
      .map(({ startMs, endMs }) => ({ startsAt: dayStart + startMs, endsAt: dayStart + endMs }));
  });
}

/** Returns the `{ startsAt, endsAt }` intervals in which a notice closes the airport to airlines. */
export function findClosureIntervals({ simpleText, startTime, endTime }, now) {
  const match = CLOSURE_PATTERN.exec(simpleText.toUpperCase().replace(/\s+/g, " "));
  if (!match) return [];
  const { conditions } = match.groups;
  // Hours relative to the sun are not resolved, and must not be read as a closure for the whole day.
  if (!affectsAirlines(conditions) || SUNRISE_OR_SUNSET_PATTERN.test(conditions)) return [];
  const recurrences = parseRecurrences(conditions);
  if (recurrences.length === 0) return [{ startsAt: startTime, endsAt: endTime }];
  return expandRecurrences(recurrences, now)
    .map(({ startsAt, endsAt }) => ({
      startsAt: Math.max(startsAt, startTime ?? -Infinity),
      endsAt: Math.min(endsAt, endTime ?? Infinity),
    }))
    .filter(({ startsAt, endsAt }) => startsAt < endsAt && endsAt > now);
}
