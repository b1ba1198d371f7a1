import type { Bytes } from "../bytes";
import { BadBackup } from "./BadBackup";
import { LIMITS } from "./limits";

/** A whole string, or one that the piece ends in the middle of. */
const STRING = /"[^"\\]*(?:\\[^][^"\\]*)*("|\\?$)/g;

/**
 * Takes a manifest's bytes a piece at a time. `JSON.parse` can't be stopped and has no limits, so
 * it gets the text only once its depth and its number of values are known to be safe.
 */
export class JsonReader {
  private readonly decoder = new TextDecoder("utf-8", { fatal: true });
  private readonly pieces: string[] = [];
  /** What reopens the string that the last piece ended in: a quote, and any lone backslash. */
  private unfinished = "";
  private depth = 0;
  private values = 0;

  push(bytes: Bytes): void {
    const text = readable(() => this.decoder.decode(bytes, { stream: true }));
    this.pieces.push(text);
    for (const mark of this.withoutStrings(text).replace(/[^[\]{},]+/g, "")) {
      if (mark === "]" || mark === "}") this.depth -= 1;
      else this.values += 1;
      if (mark === "[" || mark === "{") this.depth += 1;
      if (this.depth > LIMITS.depth) throw new BadBackup("too_deep");
      if (this.depth < 0) throw new BadBackup("unreadable_manifest");
    }
    if (this.values > LIMITS.values) throw new BadBackup("too_many_values");
  }

  parse(): unknown {
    return readable((): unknown => JSON.parse(this.pieces.join("") + this.decoder.decode()));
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
