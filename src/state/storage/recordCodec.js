import { getRecordSchema } from "./recordSchemas";

/**
 * The function at index N upgrades a record from version N + 1: `({ sliceName, id, value }) =>
 * value`. To change a stored shape, append a function. Never edit one that has been released.
 */
const MIGRATIONS = [];

export const KEY_PREFIX = "chocks/";

export function formatRecordKey(sliceName, id) {
  return `${KEY_PREFIX}${sliceName}/${id}`;
}

/** Each record carries its own version, so a partly written upgrade is still readable. */
export function encodeRecord(value) {
  return JSON.stringify({ version: MIGRATIONS.length + 1, value });
}

/** Returns `{ sliceName, id, value }` at the current version. Throws if the record is invalid. */
export function decodeRecord(key, text, migrations = MIGRATIONS) {
  const [sliceName, id] = key.slice(KEY_PREFIX.length).split("/");
  const stored = JSON.parse(text);
  let value = stored.value;
  for (const migrate of migrations.slice(stored.version - 1)) {
    value = migrate({ sliceName, id, value });
  }
  return { sliceName, id, value: getRecordSchema(sliceName, id).parse(value) };
}
