import type { FileStore } from "@/services/FileStore";

import FILES from "./firstReleaseWidgets.json";

/** Day 99 of the couple in the files. Their snapshot is shortened to ten days. */
export const FIRST_RELEASE_DAY = "2026-06-15";

/** Replaces a widgets' container with one that the first release wrote, with a note from Alex. */
export async function putFirstReleaseWidgets(container: FileStore): Promise<void> {
  for (const folder of ["counter", "notes"]) await container.remove(folder);
  for (const [name, text] of Object.entries(FILES)) {
    await container.write(name, new TextEncoder().encode(text));
  }
}
