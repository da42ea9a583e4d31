import { AppShell } from "./src/AppShell";
import { AppProviders } from "./src/state/AppProviders";
import { startServices } from "./src/state/startServices";

/**
 * Returns the root component for an `api` (src/api.js) and a `push` channel (src/pushChannel.js) or
 * null. Services start before any render, because a background push launch mounts no component.
 */
export function createApp({ api, push }) {
  const services = startServices({ api, push });

  return function App() {
    return (
      <AppProviders services={services}>
        <AppShell />
      </AppProviders>
    );
  };
}
