/** Formats `{ startsAt, endsAt }` in UTC as "01-08 05:00 to 01-08 11:00". */
export function formatInterval({ startsAt, endsAt }) {
  return [startsAt, endsAt]
    .map((epochMs) => new Date(epochMs).toISOString().slice(5, 16).replace("T", " "))
    .join(" to ");
}
