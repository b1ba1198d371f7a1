// Brings each catalogue into line with the source: new messages get an empty place, in the order
// of the files that use them, and messages that nothing uses go.
import { writeFileSync } from "node:fs";

import { TRANSLATED_LANGUAGES } from "@sincewe/protocol/language";

import { cataloguePath, messagesIn, readCatalogue, SOURCES } from "./catalogues";

for (const [folder, sources] of Object.entries(SOURCES)) {
  const uses = messagesIn(sources);
  for (const language of TRANSLATED_LANGUAGES) {
    const known = readCatalogue(folder, language);
    const catalogue = Object.fromEntries(uses.map(({ id }) => [id, known[id] ?? ""]));
    writeFileSync(cataloguePath(folder, language), `${JSON.stringify(catalogue, null, 2)}\n`);

    const texts = Object.values(catalogue);
    const missing = texts.filter((text) => !text).length;
    console.log(`${folder}/${language}.json: ${texts.length} messages, ${missing} to translate`);
  }
}
