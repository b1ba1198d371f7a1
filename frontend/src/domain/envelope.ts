import type { Bytes } from "./bytes";
import { Problem } from "./Problem";
import { isPlainObject } from "./records/shape";

/** The version of all that is kept on the phone and in the cloud. */
const FORMAT = 1;

export type Guard<Value> = (value: unknown) => value is Value;

export class DamagedData extends Error {
  override name = "DamagedData";
}

export class NewerFormat extends Problem {
  constructor() {
    super("This was saved by a newer SinceWe. Update the app to open it.");
  }
}

export function wrap(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Throws `DamagedData` or `NewerFormat`. */
export function unwrap<Value>(text: string, isValid: Guard<Value>): Value {
  const envelope = parse(text);
  if (!isPlainObject(envelope) || typeof envelope.format !== "number") {
    throw new DamagedData("The value has no format version");
  }
  if (envelope.format > FORMAT) throw new NewerFormat();
  if (!isValid(envelope.value)) throw new DamagedData("The value has the wrong shape");
  return envelope.value;
}

export function pack(value: unknown): Bytes {
  return new TextEncoder().encode(wrap(value));
}

export function unpack<Value>(bytes: Bytes, isValid: Guard<Value>): Value {
  return unwrap(new TextDecoder().decode(bytes), isValid);
}

/** Null, once `report` has been told, if `read` throws `DamagedData`. */
export function unlessDamaged<Value>(
  read: () => Value,
  report: (error: DamagedData) => void,
): Value | null {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof DamagedData)) throw error;
    report(error);
    return null;
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which must stay out of logs.
    throw new DamagedData("The value is not JSON");
  }
}
