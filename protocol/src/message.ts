export interface Values {
  [placeholder: string]: string | number | Message;
}

/** Words for a person, not yet put into their language. */
export type Message = {
  /** The English, as an ICU message. A hint for translators may follow a bar: "Bold|widget style". */
  id: string;
  values?: Values;
};

/** Only a literal is a message's id. So each can be extracted, and no user's text is read as one. */
export type Literal<Id extends string> = string extends Id ? never : Id;

export function msg<Id extends string>(id: Literal<Id>, values?: Values): Message {
  return { id, values };
}

export function isMessage(value: unknown): value is Message {
  return typeof value === "object" && value !== null && "id" in value;
}

export function withoutHint(id: string): string {
  return id.replace(/\|.*/, "");
}
