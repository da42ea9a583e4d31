/** Base URL of the Chocks server. Expo inlines the value when it bundles. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
