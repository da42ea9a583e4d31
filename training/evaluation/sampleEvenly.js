/** Returns at most `maxCount` of `items`, evenly spaced. */
export function sampleEvenly(items, maxCount) {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
}
