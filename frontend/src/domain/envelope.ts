import { msg } from "@/locales";

import type { Bytes } from "./bytes";
import { Problem } from "./Problem";
import { isPlainObject } from "./records/shape";

/** One kind of value that is stored or sent. Each kind has a version of its own. */
export interface Format<Value> {
  version: number;
  isValid: (value: unknown) => value is Value;
}

export class DamagedData extends Error {
  override name = "DamagedData";
}

export class NewerFormat extends Problem {
  constructor() {
    super(msg("This was saved by a newer SinceWe. Update the app to open it."));
  }
}

/** A format for objects that pass `check`. */
export function objectFormat<Value>(
  version: number,
  check: (fields: Record<string, unknown>) => boolean,
): Format<Value> {
  return { version, isValid: (value): value is Value => isPlainObject(value) && check(value) };
}

export function wrap<Value>(value: Value, { version }: Format<Value>): string {
  return JSON.stringify({ format: version, value });
}

/** Throws `DamagedData` or `NewerFormat`. An older version passes if it has today's shape. */
export function unwrap<Value>(text: string, { version, isValid }: Format<Value>): Value {
  const envelope = parse(text);
  if (!isPlainObject(envelope) || typeof envelope.format !== "number") {
    throw new DamagedData("The value has no format version");
  }
  if (envelope.format > version) throw new NewerFormat();
  if (!isValid(envelope.value)) throw new DamagedData("The value has the wrong shape");
  return envelope.value;
}

export function pack<Value>(value: Value, format: Format<Value>): Bytes {
  return new TextEncoder().encode(wrap(value, format));
}

export function unpack<Value>(bytes: Bytes, format: Format<Value>): Value {
  return unwrap(new TextDecoder().decode(bytes), format);
}

/** Null, once `report` has been told, if `read` fails with `DamagedData`. */
export async function unlessDamaged<Value>(
  read: () => Value | Promise<Value>,
  report: (error: DamagedData) => void,
): Promise<Value | null> {
  try {
    return await read();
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
