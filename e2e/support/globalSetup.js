import { rm } from "node:fs/promises";

import { exportApp } from "./webExport.js";

/** Exports the dev entry once per run, unless WEB_EXPORT_DIRECTORY names an existing export. */
export default async function prepareWebExport() {
  if (process.env.WEB_EXPORT_DIRECTORY) return undefined;
  const directory = await exportApp({ projectDirectory: "dev", platform: "web" });
  process.env.WEB_EXPORT_DIRECTORY = directory;
  return () => rm(directory, { recursive: true });
}
