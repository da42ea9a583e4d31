import { QueryClientProvider } from "@tanstack/react-query";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";

import { ServicesContext } from "./hooks/useServices";
import { RefreshTimers } from "./RefreshTimers";

/** Provides the result of `startServices`, and renders `children` once storage has been read. */
export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <PersistGate persistor={services.persistor}>
            <RefreshTimers />
            {children}
          </PersistGate>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
