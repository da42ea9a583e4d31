import { registerRootComponent } from "expo";

import { createApp } from "../../App";
import { createApiClient } from "../../src/api";
import { createLocalPushChannel } from "./localPushChannel";
import { NotificationTray } from "./NotificationTray";
import { settings } from "./settings";
import { createStandInApi } from "./standInApi/standInApi";

const api = settings.apiUrl ? createApiClient(settings.apiUrl) : createStandInApi({ clock: Date });
const push = settings.hasPushChannel ? createLocalPushChannel(settings) : null;
const App = createApp({ api, push });

// Lets browser tests and the debugger console emit alerts.
globalThis.localPushChannel = push;

function DevelopmentApp() {
  return (
    <>
      <App />
      {push && <NotificationTray push={push} />}
    </>
  );
}

registerRootComponent(DevelopmentApp);
