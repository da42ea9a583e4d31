/** The changes that the control page can make to a leg plan, by name. */
export const FLIGHT_CHANGES = {
  gate: {
    label: "Change the gate",
    getOverrides: (plan) => ({ depGate: `C${Number(plan.depGate.slice(1)) + 1}` }),
  },
  delay: {
    label: "Add 30 minutes",
    getOverrides: (plan) => ({ delayMin: Math.max(0, plan.delayMin) + 30 }),
  },
  cancel: {
    label: "Cancel",
    getOverrides: () => ({ isCancelled: true }),
  },
  restore: {
    label: "Put back on time",
    getOverrides: () => ({ isCancelled: false, delayMin: 0 }),
  },
};
