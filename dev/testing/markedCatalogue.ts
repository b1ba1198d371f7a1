import { withoutHint } from "@sincewe/protocol/message";
import type { Catalogue } from "@sincewe/protocol/translate";

/** Gives each message's English behind a mark, so that a test can tell whose catalogue worded it. */
export function markedCatalogue(mark: string): Catalogue {
  return new Proxy({}, { get: (_, id) => mark + withoutHint(String(id)) });
}
