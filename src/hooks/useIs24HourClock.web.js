// A browser does not expose the system's clock setting, so the locale's default applies.
const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();

export function useIs24HourClock() {
  return !hour12;
}
