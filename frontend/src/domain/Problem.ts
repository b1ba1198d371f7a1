import { type Message, translator } from "@/locales";

/** An error with words for the user: they name the cause and what to do. Logs get the English. */
export class Problem extends Error {
  override name = "Problem";
  readonly words: Message;

  constructor(words: Message, options?: ErrorOptions) {
    super(translator("en")(words), options);
    this.words = words;
  }
}
