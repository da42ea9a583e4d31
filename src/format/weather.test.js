import { formatPrecipitation, formatVisibility, formatWind } from "./weather";

test.each([
  [{ windKt: 18, gustKt: 27 }, "kt_mi", "18 kt, gusts 27"],
  [{ windKt: 18, gustKt: 27 }, "kmh_km", "33 km/h, gusts 50"],
  [{ windKt: 0, gustKt: null }, "kt_mi", "Calm"],
  [{ windKt: null, gustKt: null }, "kt_mi", "Unknown"],
])("formatWind shows %j in %s as %s", (weather, units, expected) => {
  expect(formatWind(weather, units)).toBe(expected);
});

test.each([
  [16093, "kt_mi", "10 mi"],
  [2414, "kt_mi", "1.5 mi"],
  [101, "kt_mi", "0.06 mi"],
  [9999, "kmh_km", "10 km"],
  [0, "kmh_km", "0 km"],
  [null, "kmh_km", "Unknown"],
])("formatVisibility shows %s metres in %s as %s", (visibilityM, units, expected) => {
  expect(formatVisibility(visibilityM, units)).toBe(expected);
});

test.each([
  [{ precip: "light", hasThunderstorm: false }, "Light"],
  [{ precip: "heavy", hasThunderstorm: true }, "Heavy, with thunder"],
  [{ precip: "none", hasThunderstorm: true }, "Thunderstorms"],
  [{ precip: null, hasThunderstorm: null }, "Unknown"],
])("formatPrecipitation shows %j as %s", (weather, expected) => {
  expect(formatPrecipitation(weather)).toBe(expected);
});
