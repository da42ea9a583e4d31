import { formatRelativeDate, getDeviceDate } from "./dates";

const LATE_EVENING = new Date(2027, 0, 7, 23, 59).getTime();

test("getDeviceDate uses the device's calendar date", () => {
  expect(getDeviceDate(LATE_EVENING)).toBe("2027-01-07");
});

test.each([
  ["2027-01-06", "Yesterday"],
  ["2027-01-07", "Today"],
  ["2027-01-08", "Tomorrow"],
  ["2027-01-09", "Sat 9 Jan"],
])("formatRelativeDate shows %s as %s", (date, expected) => {
  expect(formatRelativeDate(date, LATE_EVENING)).toBe(expected);
});
