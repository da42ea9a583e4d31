import { MS_PER_MINUTE } from "@chocks/core/time";

import { NO_BREAK_SPACE } from "./text";
import { formatAge, formatLastUpdate, formatTime, formatTimeRange } from "./times";

const CLOCK_OPTIONS = { serviceDate: "2027-01-07", timeMode: "local", is24Hour: false };

function normalizeSpaces(text) {
  return text.split(NO_BREAK_SPACE).join(" ");
}

describe("formatTime", () => {
  test.each([
    ["2027-01-07T17:20:00-06:00", "5:20 PM"],
    ["2027-01-07T00:05:00+09:00", "12:05 AM"],
    ["2027-01-07T12:00:00+05:45", "12:00 PM"],
  ])("shows %s in airport time as %s", (isoTime, expected) => {
    expect(normalizeSpaces(formatTime(isoTime, CLOCK_OPTIONS))).toBe(expected);
  });

  test.each([
    ["2027-01-08T00:20:00-05:00", "12:20 AM +1"],
    ["2027-01-09T08:35:00+11:00", "8:35 AM +2"],
    ["2027-01-06T17:45:00-08:00", "5:45 PM −1"],
  ])("marks %s relative to the service date as %s", (isoTime, expected) => {
    expect(normalizeSpaces(formatTime(isoTime, CLOCK_OPTIONS))).toBe(expected);
  });

  test("pads the hour on a 24-hour clock", () => {
    expect(formatTime("2027-01-07T00:05:00-06:00", { ...CLOCK_OPTIONS, is24Hour: true })).toBe(
      "00:05",
    );
  });

  test("marks a device time that falls before the service date", () => {
    const clockOptions = { ...CLOCK_OPTIONS, timeMode: "device", timeZone: "America/Chicago" };

    const text = formatTime("2027-01-07T08:30:00+09:00", clockOptions);

    expect(normalizeSpaces(text)).toBe("5:30 PM −1");
  });

  test("shows null as Unknown", () => {
    expect(formatTime(null, CLOCK_OPTIONS)).toBe("Unknown");
  });
});

describe("formatTimeRange", () => {
  test.each([
    ["one afternoon", "07T18:48", "07T19:55", ["6:48", "7:55 PM"]],
    ["noon", "07T11:48", "07T12:20", ["11:48 AM", "12:20 PM"]],
    ["a day with the same period", "07T22:30", "08T18:05", ["10:30 PM", "6:05 PM +1"]],
  ])("formats a range across %s", (_name, start, end, expected) => {
    const range = formatTimeRange(`2027-01-${start}:00Z`, `2027-01-${end}:00Z`, CLOCK_OPTIONS);

    expect(range.map(normalizeSpaces)).toEqual(expected);
  });

  test("keeps the start's period when the end is unknown", () => {
    const range = formatTimeRange("2027-01-07T18:48:00Z", null, CLOCK_OPTIONS);

    expect(range.map(normalizeSpaces)).toEqual(["6:48 PM", "Unknown"]);
  });
});

test.each([
  [-2, "just now"],
  [0.9, "just now"],
  [70, "70 min ago"],
  [120, "2 h ago"],
  [48 * 60, "2 days ago"],
])("formatAge shows an age of %d minutes as %s", (ageMin, expected) => {
  const isoTime = "2027-01-07T20:00:00Z";

  expect(formatAge(isoTime, Date.parse(isoTime) + ageMin * MS_PER_MINUTE)).toBe(expected);
});

test("formatLastUpdate handles a flight that was never fetched", () => {
  expect(formatLastUpdate(null, 0)).toBe("Not updated yet");
});
