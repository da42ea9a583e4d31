import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { FLUSH, PERSIST, persistReducer, persistStore } from "redux-persist";

import { alertEventsSlice } from "./slices/alertEvents";
import { alertStatesSlice } from "./slices/alertStates";
import { allDataCleared, flightsSlice } from "./slices/flights";
import { preferenceChanged, preferencesSlice } from "./slices/preferences";
import { reportsSlice } from "./slices/reports";
import {
  clockTicked,
  sessionSlice,
  storageReadFailed,
  storageWriteSettled,
} from "./slices/session";
import { timelinesSlice } from "./slices/timelines";
import { watchesSlice } from "./slices/watches";
import { PERSISTED_SLICE_NAMES } from "./storage/recordSchemas";
import { createRecordStorage } from "./storage/recordStorage";

const rootReducer = combineSlices(
  alertEventsSlice,
  alertStatesSlice,
  flightsSlice,
  preferencesSlice,
  reportsSlice,
  sessionSlice,
  timelinesSlice,
  watchesSlice,
);

const PERSIST_CONFIG = {
  key: "chocks",
  whitelist: PERSISTED_SLICE_NAMES,
  // The storage engine serializes each record separately.
  serialize: false,
  deserialize: false,
  // The default of 5 seconds would treat a slow read as empty storage.
  timeout: 0,
};

function ensureDeviceKey(store) {
  const { preferences, session } = store.getState();
  // After a failed read, a new key would overwrite the stored one.
  if (preferences.deviceKey || session.hasReadFailed) return;
  store.dispatch(preferenceChanged({ key: "deviceKey", value: randomUUID() }));
}

/** Returns the persisted store. `rehydration` resolves once storage has been read. */
export function createStore() {
  const storage = createRecordStorage({
    onReadFailed: () => store.dispatch(storageReadFailed()),
    onWriteSettled: (result) => store.dispatch(storageWriteSettled(result)),
  });
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware();
  const store = configureStore({
    reducer: persistReducer({ ...PERSIST_CONFIG, storage }, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both checks traverse every report on every action. Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, ignoredActions: [FLUSH, PERSIST] },
      }).prepend(listenerMiddleware),
  });

  startListening({ actionCreator: allDataCleared, effect: storage.removeUnreadRecords });
  startListening({
    actionCreator: clockTicked,
    effect: () => {
      if (store.getState().session.hasWriteFailed) storage.retryWrite();
    },
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  }).then(() => ensureDeviceKey(store));
  return { store, persistor, rehydration, startListening };
}
