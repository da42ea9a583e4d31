/** Applies to the flights saved in the app and to the watches of one device on the server. */
export const MAX_SAVED_FLIGHTS = 30;
