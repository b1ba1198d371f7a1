import { translators } from "@sincewe/protocol/translate";

import de from "./de.json";
import es from "./es.json";
import fr from "./fr.json";
import ja from "./ja.json";
import ko from "./ko.json";
import ptBR from "./pt-BR.json";
import zhHans from "./zh-Hans.json";

export const translator = translators({
  de: () => de,
  es: () => es,
  fr: () => fr,
  ja: () => ja,
  ko: () => ko,
  "pt-BR": () => ptBR,
  "zh-Hans": () => zhHans,
});
