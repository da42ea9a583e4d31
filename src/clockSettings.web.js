/** A browser does not expose the system's 24-hour setting, so the locale's default applies. */
export function readClockSettings() {
  const formatter = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
  const { timeZone, hour12 } = formatter.resolvedOptions();
  return { timeZone, is24Hour: !hour12 };
}
