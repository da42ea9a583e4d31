import { API_URL } from "../../src/config";

export const settings = {
  // Without an API URL the dev entry uses the stand-in API in process.
  apiUrl: API_URL,
  controlUrl: process.env.EXPO_PUBLIC_DEV_CONTROL_URL,
  hasPushChannel: true,
  permission: "granted",
  promptResult: "granted",
  launchAlert: null,
  // Browser tests set this before the bundle loads, so one export serves every configuration.
  ...globalThis.developmentSettings,
};
