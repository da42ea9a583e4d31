/** Everything but the data and the features that determines a model. */
export const TRAINING_SETTINGS = {
  seed: 1,
  threadCount: 2,
  // A worker thread replays this many samples at a time.
  shardSampleCount: 150_000,

  // An instant is a random offset from a scheduled or past event, kept only if it precedes
  // `endsAt`. The offset is independent of what happens later, so the instant itself reveals
  // nothing.
  samplingWindows: [
    { drawsPerFlight: 0.18, anchor: "schedDep", offsetsMin: [-4320, -2881], endsAt: "actDep" },
    { drawsPerFlight: 0.03, anchor: "schedDep", offsetsMin: [-2880, -1441], endsAt: "actDep" },
    { drawsPerFlight: 0.03, anchor: "schedDep", offsetsMin: [-1440, -360], endsAt: "actDep" },
    { drawsPerFlight: 0.2, anchor: "schedDep", offsetsMin: [-360, -150], endsAt: "actDep" },
    { drawsPerFlight: 0.27, anchor: "schedDep", offsetsMin: [-150, 0], endsAt: "actDep" },
    { drawsPerFlight: 1, anchor: "schedDep", offsetsMin: [0, 45], endsAt: "actDep" },
    { drawsPerFlight: 0.7, anchor: "schedDep", offsetsMin: [45, 240], endsAt: "actDep" },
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
    feature_fraction: 0.4,
    max_bin: 127,
    monotone_constraints_method: "intermediate",
    deterministic: true,
    force_col_wise: true,
    verbosity: -1,
  },
  // An instant gives one row for the late threshold, and this many more at each stage.
  randomThresholdCounts: { distant: 1, notDue: 1, overdue: 4, leftGate: 3, tookOff: 3, landed: 3 },
  // Each list holds name prefixes. `freeFeatures` lose their monotone constraint.
  ensembles: {
    // Days are few and each has its own weather, so larger trees memorise them.
    distant: {
      treeCount: 200,
      parameters: { num_leaves: 7, feature_fraction: 0.7 },
      freeFeatures: ["progressMargin"],
      // With no live input, these identify the training months and do not carry over to others.
      ignoredFeatures: [
        "progress.overrunMin",
        "schedule.blockMin",
        "schedule.logOverdueWait",
        "schedule.taxiInMin",
        "schedule.origin.carrierFlightCount",
        "schedule.origin.relativeDelayLength",
        "schedule.destination.carrierFlightCount",
        "schedule.destination.relativeDelayLength",
      ],
    },
    notDue: {
      treeCount: 300,
      parameters: { num_leaves: 63, learning_rate: 0.12 },
      freeFeatures: ["progressMargin"],
    },
    overdue: {
      treeCount: 250,
      parameters: { num_leaves: 31 },
      // A flight that is overdue on a calm day more often has a fault of its own.
      freeFeatures: ["progressMargin", "schedule.", "congestion."],
    },
    overdueTail: {
      treeCount: 300,
      parameters: { num_leaves: 47, learning_rate: 0.075 },
      freeFeatures: [
        "projectedMargin",
        "progressMargin",
        "rotation",
        "readyDelayMin",
        "unexplainedWaitMin",
        "missingInbound.",
        "schedule.",
        "congestion.",
      ],
    },
    leftGate: { treeCount: 120, parameters: { num_leaves: 31 } },
    tookOff: { treeCount: 120, parameters: { num_leaves: 31 } },
    landed: { treeCount: 100, parameters: { num_leaves: 15 } },
  },
};
