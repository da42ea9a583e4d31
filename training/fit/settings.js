/** Everything but the data and the features that determines a model. */
export const TRAINING_SETTINGS = {
  seed: 1,
  instantsPerFlight: 2.6,
  // A flight from a calendar month with little history is sampled up to this many times as often.
  maxSeasonOversampling: 2,
  // These have no inbound, but they are the only source of destination weather in all seasons.
  oneAirportArrivalRate: 0.4,
  // The share of rows that ask about the late threshold. The others ask about any threshold.
  lateThresholdShare: { atGate: 0.4, underWay: 0.1 },
  blankingRates: {
    rotation: 0.05,
    inboundProgress: 0.04,
    runwayTimes: 0.1,
    originWeather: 0.15,
    destinationWeather: 0.15,
    congestion: 0.08,
    aircraft: 0.1,
    carrier: 0.03,
    airports: 0.03,
  },
  treeCount: 500,
  boosterParameters: {
    objective: "binary",
    learning_rate: 0.08,
    num_leaves: 63,
    min_data_in_leaf: 500,
    lambda_l2: 50,
    feature_fraction: 0.7,
    monotone_constraints_method: "intermediate",
    deterministic: true,
    force_row_wise: true,
    num_threads: 2,
    verbosity: -1,
  },
};
