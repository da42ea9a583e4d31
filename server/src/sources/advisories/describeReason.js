// A reason is shown to travellers and passed to the summary model, so only short plain text passes.
const PLAIN_TEXT_PATTERN = /^[a-z][a-z /-]{0,49}$/;

const REASON_BY_CATEGORY = new Map([
  ["vol", "traffic volume"],
  ["tm initiatives", "traffic management"],
  ["eq", "equipment problems"],
  ["staff", "staffing"],
  ["other", null],
]);

/** Converts "low ceilings", "WX:Fog" or "RWY:Construction" to lower-case plain words, or null. */
export function describeReason(feedReason) {
  if (feedReason === null) return null;
  const [category, detail] = feedReason.toLowerCase().split(/ *: */);
  if (REASON_BY_CATEGORY.has(category)) return REASON_BY_CATEGORY.get(category);
  let reason = detail ?? category;
  if (category === "wx") reason = detail ?? "weather";
  if (category === "rwy") reason = `runway ${detail ?? "restrictions"}`;
  return PLAIN_TEXT_PATTERN.test(reason) ? reason : null;
}
