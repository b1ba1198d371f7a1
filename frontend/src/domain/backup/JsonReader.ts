import type { Bytes } from "../bytes";
import { BadBackup } from "./BadBackup";
import { LIMITS } from "./limits";

/** A whole string, or one that the piece ends in the middle of. */
const STRING = /"[^"\\]*(?:\\[^][^"\\]*)*("|\\?$)/g;

/** No list in a manifest is longer than its notes, and no object is larger than a table. */
const WIDEST = {
  "[": { members: LIMITS.notes, fault: "too_many_notes" },
  "{": { members: LIMITS.records, fault: "too_many_records" },
} as const;

/**
 * Takes a manifest's bytes a piece at a time. `JSON.parse` can't be stopped and has no limits, so
 * it gets the text only once its depth, width and number of values are known to be safe.
 */
export class JsonReader {
  private readonly decoder = new TextDecoder("utf-8", { fatal: true });
  private readonly pieces: string[] = [];
  /** What reopens the string that the last piece ended in: a quote, and any lone backslash. */
  private unfinished = "";
  /** The lists and objects that have yet to close, outermost first. */
  private readonly open: { kind: keyof typeof WIDEST; members: number }[] = [];
  private values = 0;

  push(bytes: Bytes): void {
    const text = readable(() => this.decoder.decode(bytes, { stream: true }));
    this.pieces.push(text);
    for (const mark of this.withoutStrings(text).replace(/[^[\]{},]+/g, "")) this.count(mark);
    if (this.values > LIMITS.values) throw new BadBackup("too_many_values");
  }

  parse(): unknown {
    return readable((): unknown => JSON.parse(this.pieces.join("") + this.decoder.decode()));
  }

  private count(mark: string): void {
    if (mark === "[" || mark === "{") {
      this.values += 1;
      this.open.push({ kind: mark, members: 1 });
      if (this.open.length > LIMITS.depth) throw new BadBackup("too_deep");
      return;
    }
    const innermost = this.open.at(-1);
    if (!innermost) throw new BadBackup("unreadable_manifest");
    if (mark !== ",") return void this.open.pop();

    this.values += 1;
    innermost.members += 1;
    const widest = WIDEST[innermost.kind];
    if (innermost.members > widest.members) throw new BadBackup(widest.fault);
  }

  private withoutStrings(piece: string): string {
    const text = this.unfinished + piece;
    this.unfinished = "";
    return text.replace(STRING, (_, end: string) => {
      if (end !== '"') this.unfinished = `"${end}`;
      return "";
    });
  }
}

function readable<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    // The parser's own error quotes what it read, which must stay out of logs.
    throw new BadBackup("unreadable_manifest");
  }
}
