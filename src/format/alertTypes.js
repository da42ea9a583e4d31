export const ALERT_TYPE_TEXT = {
  statusChange: { label: "Status change", detail: "Delayed, boarding, landed or cancelled" },
  probDrop: { label: "Probability drop", detail: "On-time odds fall by 15 points or more" },
  delayChange: { label: "Delay change", detail: "The delay moves by 15 minutes or more" },
  crewRisk: { label: "Crew risk", detail: "The crew may need to be replaced" },
  gateChange: { label: "Gate change", detail: "Your flight moves to another gate" },
};
