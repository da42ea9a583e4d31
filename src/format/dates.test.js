import { formatRelativeDate, getDeviceDate, getDeviceNoon } from "./dates";

test.each([
  ["America/Chicago", "2027-01-07"],
  ["Asia/Taipei", "2027-01-08"],
])("at 05:59 UTC on 8 January, getDeviceDate in %s is %s", (timeZone, expected) => {
  expect(getDeviceDate(Date.parse("2027-01-08T05:59:00Z"), timeZone)).toBe(expected);
});

test("getDeviceDate uses the engine's offset for a zone that Intl does not know", () => {
  const lateEvening = new Date(2027, 0, 7, 23, 59).getTime();

  expect(getDeviceDate(lateEvening, "Unknown/Zone")).toBe("2027-01-07");
});

test.each([
  ["Pacific/Honolulu", "2027-01-07T22:00:00Z"],
  ["Pacific/Auckland", "2027-01-06T23:00:00Z"],
])("getDeviceNoon of 7 January in %s is %s", (timeZone, expected) => {
  expect(getDeviceNoon("2027-01-07", timeZone)).toEqual(new Date(expected));
});

test.each([
  ["2027-01-06", "Yesterday"],
  ["2027-01-07", "Today"],
  ["2027-01-08", "Tomorrow"],
  ["2027-01-09", "Sat 9 Jan"],
])("formatRelativeDate shows %s as %s", (date, expected) => {
  expect(formatRelativeDate(date, "2027-01-07")).toBe(expected);
});
