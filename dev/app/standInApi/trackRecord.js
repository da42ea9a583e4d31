function buildHorizon(horizonMin, onTimePercentByForecast) {
  const bands = Object.entries(onTimePercentByForecast).map(([forecastPercent, onTimePercent]) => ({
    forecastPercent: Number(forecastPercent),
    onTimePercent,
    flightCount: 10_000,
  }));
  return { horizonMin, bands };
}

/** Invented figures in the shape of GET /track-record. The server reads the real ones from the model. */
export const TRACK_RECORD = {
  modelVersion: "stand-in",
  periods: [
    { scope: "Stand-in flights", from: "2024-09-01", to: "2024-09-30", flightCount: 90_000 },
  ],
  horizons: [
    buildHorizon(1440, { 50: 53, 60: 61, 70: 69, 80: 81, 90: 89 }),
    buildHorizon(180, { 10: 11, 20: 22, 30: 29, 40: 41, 50: 48, 60: 61, 70: 71, 80: 79, 90: 90 }),
    buildHorizon(60, { 10: 9, 20: 21, 30: 31, 40: 38, 50: 51, 60: 59, 70: 70, 80: 79, 90: 91 }),
  ],
};
