// Each forecast holds the parts of a report that explain one outcome: prediction and summary.

function buildFactors(overrides = {}) {
  const factors = {
    inbound: ["helps", 0.3, "Your aircraft is running on time."],
    turn: ["helps", 0.15, "There is time to spare at the gate."],
    weather_origin: ["helps", 0.08, "Dry weather and light wind."],
    weather_dest: ["neutral", 0.06, "Light rain and a gusty wind."],
    congestion: ["neutral", 0.05, "Both airports are running normally."],
    advisory: ["neutral", 0, "No air traffic restrictions."],
    time_of_day: ["hurts", 0.1, "Delays build up by this time of day."],
    aircraft: ["neutral", 0.02, "This type keeps time as well as most."],
    ...overrides,
  };
  return Object.entries(factors).map(([key, [effect, weight, note]]) => ({
    key,
    effect,
    weight,
    note,
  }));
}

function buildPercentiles(delayCurve) {
  return {
    delayCurve,
    delayP50: delayCurve[9],
    delayP75: delayCurve[14],
    delayP90: delayCurve[17],
  };
}

export const ON_TIME_FORECAST = {
  prediction: {
    onTimeProb: 84,
    confidence: "high",
    headline: "Your aircraft is running on time.",
    explanation:
      "Your aircraft is running on time and has time to spare at the gate. The weather should not get in the way.",
    factors: buildFactors(),
    ...buildPercentiles([
      -27, -22, -19, -17, -15, -13, -11, -9, -8, -6, -4, -2, 0, 3, 6, 10, 16, 27, 54,
    ]),
  },
  summary: {
    happening: "The flight is on schedule, and so is the aircraft that will fly it.",
    expect: "It will most likely arrive a few minutes early.",
    todo: "Be at the gate for the scheduled boarding time.",
  },
};

export const DELAYED_FORECAST = {
  prediction: {
    onTimeProb: 12,
    confidence: "high",
    headline: "Your aircraft is 55 minutes late.",
    explanation:
      "Your aircraft is 55 minutes late and cannot be turned around in time. A little of the delay may be made up in the air.",
    factors: buildFactors({
      inbound: ["hurts", 0.45, "Your aircraft is 55 minutes late."],
      turn: ["hurts", 0.24, "It has 10 minutes at the gate and needs 40."],
    }),
    ...buildPercentiles([
      8, 13, 17, 20, 23, 26, 28, 30, 33, 35, 38, 41, 45, 50, 55, 63, 74, 90, 125,
    ]),
  },
  summary: {
    happening: "The flight is delayed by 40 minutes because its aircraft is arriving late.",
    expect: "Expect to arrive about 35 minutes late. One time in ten it is 90 minutes or more.",
    todo: "Stay near the gate, and let anyone meeting you know.",
  },
};

export const TIGHT_TURN_FORECAST = {
  prediction: {
    onTimeProb: 57,
    confidence: "high",
    headline: "The turnaround is tight.",
    explanation:
      "Your aircraft is 30 minutes late, which leaves 5 minutes less at the gate than it usually needs.",
    factors: buildFactors({
      inbound: ["hurts", 0.3, "Your aircraft is 30 minutes late."],
      turn: ["hurts", 0.35, "It has 35 minutes at the gate and needs 40."],
    }),
    ...buildPercentiles([-12, -8, -5, -2, 0, 2, 4, 6, 8, 10, 13, 16, 19, 23, 27, 33, 41, 53, 80]),
  },
  summary: {
    happening: "The airline shows no delay yet, but your aircraft is 30 minutes late.",
    expect: "A short delay is quite possible.",
    todo: "Be at the gate for the scheduled boarding time.",
  },
};

export const TIMETABLE_FORECAST = {
  prediction: {
    onTimeProb: 78,
    confidence: "low",
    explanation: "These odds come from the timetable alone, and will sharpen nearer the day.",
    factors: buildFactors().map((factor) =>
      factor.key === "time_of_day"
        ? factor
        : { key: factor.key, effect: "neutral", weight: 0, note: "Not known yet.", isKnown: false },
    ),
  },
  summary: {
    happening: "The flight is in the timetable. No aircraft has been assigned yet.",
    expect: "Flights like this one usually arrive on time.",
    todo: "Nothing yet. Check again the day before.",
  },
};

export const CANCELLED_FORECAST = {
  prediction: null,
  summary: {
    happening: "The airline has cancelled this flight.",
    expect: "The airline should offer you another flight or a refund.",
    todo: "Rebook in the airline's app now, before other flights fill up.",
  },
};

export const ARRIVED_FORECAST = {
  prediction: null,
  summary: {
    happening: "The flight reached the gate 7 minutes early.",
    expect: "Passengers and bags will be out shortly.",
    todo: "If you are meeting the flight, head for arrivals.",
  },
};

export const DIVERTED_FORECAST = {
  prediction: null,
  summary: {
    happening: "The flight has been diverted to Colorado Springs.",
    expect: "The airline has not said when it will continue.",
    todo: "If you are meeting the flight, wait for a new arrival time before you set out.",
  },
};
