import { registerRootComponent } from "expo";

import { createApp } from "./App";
import { createApiClient } from "./src/api";
import { API_URL } from "./src/config";

// With no PushChannel (see src/pushChannel.js), the app raises alerts itself as banners.
registerRootComponent(createApp({ api: createApiClient(API_URL), push: null }));
