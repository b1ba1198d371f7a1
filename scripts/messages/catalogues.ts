import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import type { Catalogue } from "@sincewe/protocol/translate";

import { findMessages, type MessageUse } from "./findMessages";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Each folder of catalogues, with the source that it translates. */
export const SOURCES = {
  "frontend/src/locales": ["frontend/src", "protocol/src"],
  "frontend/config/locales": ["frontend/config", "frontend/plugins"],
  "backend/src/locales": ["backend/src"],
};

export function messagesIn(folders: string[]): MessageUse[] {
  return folders
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true, encoding: "utf8" })
        .sort()
        .map((name) => join(folder, name)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => findMessages(file, readFileSync(join(ROOT, file), "utf8")));
}

export function cataloguePath(folder: string, language: string): string {
  return join(ROOT, folder, `${language}.json`);
}

export function readCatalogue(folder: string, language: string): Catalogue {
  return JSON.parse(readFileSync(cataloguePath(folder, language), "utf8")) as Catalogue;
}
