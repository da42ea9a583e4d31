import { rm } from "node:fs/promises";

import { exportDevEntry } from "./webExport.js";

/** Exports the dev entry once per run, unless WEB_EXPORT_DIRECTORY names an existing export. */
export default async function prepareWebExport() {
  if (process.env.WEB_EXPORT_DIRECTORY) return undefined;
  const directory = await exportDevEntry();
  process.env.WEB_EXPORT_DIRECTORY = directory;
  return () => rm(directory, { recursive: true });
}
