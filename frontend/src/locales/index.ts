import { translators } from "@sincewe/protocol/translate";

import de from "./de.json" with { type: "json" };
import es from "./es.json" with { type: "json" };
import fr from "./fr.json" with { type: "json" };
import ja from "./ja.json" with { type: "json" };
import ko from "./ko.json" with { type: "json" };
import ptBR from "./pt-BR.json" with { type: "json" };
import zhHans from "./zh-Hans.json" with { type: "json" };

export { type Message, msg } from "@sincewe/protocol/message";
export type { Translate } from "@sincewe/protocol/translate";

export const translator = translators({
  de: () => de,
  es: () => es,
  fr: () => fr,
  ja: () => ja,
  ko: () => ko,
  "pt-BR": () => ptBR,
  "zh-Hans": () => zhHans,
});
