import AsyncStorage from "@react-native-async-storage/async-storage";

import { decodeRecord, encodeRecord, formatRecordKey, KEY_PREFIX } from "./recordCodec";
import { PERSISTED_SLICE_NAMES } from "./recordSchemas";

async function listRecordKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readState() {
  const state = Object.fromEntries(PERSISTED_SLICE_NAMES.map((sliceName) => [sliceName, {}]));
  for (const [key, text] of await AsyncStorage.multiGet(await listRecordKeys())) {
    try {
      const { sliceName, id, value } = decodeRecord(key, text);
      state[sliceName][id] = value;
    } catch (error) {
      console.error(`Skipped the invalid record ${key}`, error);
    }
  }
  return state;
}

function flattenState(state) {
  const valuesByKey = new Map();
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    for (const [id, value] of Object.entries(state[sliceName])) {
      valuesByKey.set(formatRecordKey(sliceName, id), value);
    }
  }
  return valuesByKey;
}

async function writeDifference(storedValues, nextValues) {
  const removedKeys = [...storedValues.keys()].filter((key) => !nextValues.has(key));
  const changedPairs = [...nextValues]
    .filter(([key, value]) => storedValues.get(key) !== value)
    .map(([key, value]) => [key, encodeRecord(value)]);
  // Removals go first because they free space on a full device.
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  for (const key of removedKeys) storedValues.delete(key);
  // A failed multiSet may have written some keys, so their stored values become unknown.
  for (const [key] of changedPairs) storedValues.set(key, undefined);
  if (changedPairs.length > 0) await AsyncStorage.multiSet(changedPairs);
  for (const [key] of changedPairs) storedValues.set(key, nextValues.get(key));
}

/**
 * Returns a redux-persist storage engine that keeps each record under its own AsyncStorage key and
 * writes only the records that changed. A corrupt record therefore affects no other, and a record
 * that could not be read is left in storage.
 */
export function createRecordStorage({ onReadFailed, onWriteSettled }) {
  let storedValues = new Map();
  let latestValues = new Map();
  let lastWrite = Promise.resolve();

  async function writeLatestValues() {
    try {
      await writeDifference(storedValues, latestValues);
      onWriteSettled({ hasFailed: false });
    } catch (error) {
      console.error("Failed to write to AsyncStorage", error);
      onWriteSettled({ hasFailed: true });
    }
  }

  function enqueueWrite() {
    lastWrite = lastWrite.then(writeLatestValues);
    return lastWrite;
  }

  return {
    async getItem() {
      try {
        const state = await readState();
        storedValues = flattenState(state);
        return state;
      } catch (error) {
        console.error("Failed to read from AsyncStorage", error);
        onReadFailed();
        return null;
      }
    },

    setItem(_key, state) {
      latestValues = flattenState(state);
      return enqueueWrite();
    },

    retryWrite: enqueueWrite,

    async removeUnreadRecords() {
      const unreadKeys = (await listRecordKeys()).filter((key) => !storedValues.has(key));
      if (unreadKeys.length > 0) await AsyncStorage.multiRemove(unreadKeys);
    },
  };
}
