import { type CompiledMessage, compileMessageOrThrow } from "@lingui/message-utils/compileMessage";

export interface Placeholder {
  name: string;
  /** Such as "plural" or "number"; none for plain text. */
  type?: string;
  /** The cases of a plural or a select. */
  cases: string[];
}

/** Every placeholder of an ICU message, the nested ones too. Throws if it isn't one. */
export function placeholdersOf(message: string): Placeholder[] {
  return placeholdersIn(compileMessageOrThrow(message));
}

function placeholdersIn(tokens: CompiledMessage): Placeholder[] {
  return tokens.flatMap((token) => {
    if (typeof token === "string") return [];
    const [name, type, format] = token;
    const branches = Object.entries(typeof format === "object" ? (format ?? {}) : {}).filter(
      (entry): entry is [string, CompiledMessage] => Array.isArray(entry[1]),
    );
    return [
      { name, type, cases: branches.map(([key]) => key) },
      ...branches.flatMap(([, branch]) => placeholdersIn(branch)),
    ];
  });
}
