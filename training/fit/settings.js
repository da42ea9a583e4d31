/** Everything but the data and the features that determines a model. */
export const TRAINING_SETTINGS = {
  seed: 1,

  // An instant is a random offset from a scheduled or past event, kept only if it precedes
  // `endsAt`. The offset is independent of what happens later, so the instant itself reveals
  // nothing.
  samplingWindows: [
    { drawsPerFlight: 0.16, anchor: "schedDep", offsetsMin: [-4320, -1441], endsAt: "actDep" },
    { drawsPerFlight: 0.04, anchor: "schedDep", offsetsMin: [-1440, -360], endsAt: "actDep" },
    { drawsPerFlight: 0.28, anchor: "schedDep", offsetsMin: [-360, -150], endsAt: "actDep" },
    { drawsPerFlight: 0.36, anchor: "schedDep", offsetsMin: [-150, 0], endsAt: "actDep" },
    { drawsPerFlight: 0.7, anchor: "schedDep", offsetsMin: [0, 45], endsAt: "actDep" },
    { drawsPerFlight: 0.5, anchor: "schedDep", offsetsMin: [45, 240], endsAt: "actDep" },
    { drawsPerFlight: 0.03, anchor: "actDep", offsetsMin: [0, 25], endsAt: "actArr" },
    { drawsPerFlight: 0.11, anchor: "actDep", offsetsMin: [25, 360], endsAt: "actArr" },
    { drawsPerFlight: 0.08, anchor: "actLanding", offsetsMin: [0, 20], endsAt: "actArr" },
  ],
  // A flight from a calendar month with little history is drawn up to this many times as often.
  maxSeasonOversampling: 3,
  // The draws are multiplied by this for each year before the latest.
  samplingYearDecay: 0.96,
  // These have no inbound, but they are the only source of destination weather in all seasons.
  oneAirportArrivalRate: 0.4,
  blankingRates: {
    rotation: 0.05,
    inboundProgress: 0.04,
    runwayTimes: 0.12,
    originWeather: 0.15,
    destinationWeather: 0.15,
    congestion: 0.08,
    aircraft: 0.1,
    carrier: 0.03,
    airports: 0.03,
  },

  boosterParameters: {
    objective: "binary",
    learning_rate: 0.1,
    min_data_in_leaf: 400,
    lambda_l2: 50,
    feature_fraction: 0.7,
    monotone_constraints_method: "intermediate",
    deterministic: true,
    force_row_wise: true,
    num_threads: 2,
    verbosity: -1,
  },
  // An instant gives one row for the late threshold and `randomThresholdCount` more.
  // `freeFeatures` are the name prefixes of features whose monotone constraint is lifted.
  stages: {
    notDue: {
      treeCount: 360,
      leafCount: 63,
      randomThresholdCount: 1,
      freeFeatures: ["progressMargin"],
    },
    overdue: {
      treeCount: 300,
      leafCount: 47,
      randomThresholdCount: 2,
      // A flight that is overdue on a calm day more often has a fault of its own, which lasts
      // longer.
      freeFeatures: ["progressMargin", "schedule.", "congestion."],
    },
    leftGate: { treeCount: 120, leafCount: 31, randomThresholdCount: 3, freeFeatures: [] },
    tookOff: { treeCount: 120, leafCount: 31, randomThresholdCount: 3, freeFeatures: [] },
    landed: { treeCount: 100, leafCount: 15, randomThresholdCount: 3, freeFeatures: [] },
  },
};
