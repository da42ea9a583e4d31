import { describeBand, findHeadlineBand, formatHorizon } from "./trackRecord";

test.each([
  [4320, "3 days"],
  [360, "6 h"],
  [30, "30 min"],
])("formatHorizon shows %d minutes as %s", (horizonMin, expected) => {
  expect(formatHorizon(horizonMin)).toBe(expected);
});

test("the headline band is the one whose forecast is nearest 80%", () => {
  const bands = [{ forecastPercent: 65 }, { forecastPercent: 76 }, { forecastPercent: 85 }];

  expect(findHeadlineBand(bands)).toBe(bands[1]);
});

test("describeBand rounds to whole percentages", () => {
  expect(describeBand({ forecastPercent: 80.4, onTimePercent: 78.6 })).toBe(
    "When Chocks said 80%, 79% arrived on time.",
  );
});
