export const UNKNOWN = "Unknown";
export const OUTDATED_LABEL = "May be outdated";
export const NO_BREAK_SPACE = "\u00A0";

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the label of a one-word API enum value such as "moderate", or "Unknown" for null. */
export function formatEnumValue(value) {
  return value === null ? UNKNOWN : capitalizeFirstLetter(value);
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(" · ");
}
