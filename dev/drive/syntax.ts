// The parts of Drive's request syntax that SinceWe uses. Anything else is refused, not guessed at.
import { DriveFault } from "./DriveFault";
import type { NewFile } from "./LoopbackDrive";

export interface Search {
  parent?: string;
  trashed?: string;
}

const TERM = /^(?:'(?<parent>[\w-]+)' in parents|trashed = (?<trashed>true|false))$/;

export function parseSearch(q: string): Search {
  const parts = q.split(" and ").flatMap((term) => {
    const groups = TERM.exec(term)?.groups;
    if (!groups) throw new DriveFault(400, "invalid");
    return Object.entries(groups).filter(([, value]) => value !== undefined);
  });
  return Object.fromEntries(parts);
}

/** Keeps only what a mask such as `nextPageToken,files(id,name)` asks for. */
export function withFields(resource: unknown, mask: string): unknown {
  if (Array.isArray(resource)) return resource.map((each) => withFields(each, mask));
  const whole = resource as Record<string, unknown>;
  const fields = [...mask.matchAll(/(\w+)(?:\(([^)]*)\))?/g)].map(([, field = "", inner]) => {
    if (!(field in whole)) throw new DriveFault(400, "invalidParameter");
    return [field, inner ? withFields(whole[field], inner) : whole[field]];
  });
  return Object.fromEntries(fields);
}

/** RFC 2387, with the metadata first and the content second. */
export function parseMultipart(contentType: string, body: Buffer): [NewFile, Buffer] {
  const boundary = /^multipart\/related; ?boundary=([\w-]{1,70})$/.exec(contentType)?.[1];
  const [, first, second, end] = `\r\n${body.toString("latin1")}`.split(`\r\n--${boundary}`);
  if (!first?.startsWith("\r\nContent-Type: application/json") || !second || end !== "--") {
    throw new DriveFault(400, "badContent");
  }
  const contentOf = (part: string): Buffer =>
    Buffer.from(part.slice(part.indexOf("\r\n\r\n") + 4), "latin1");
  return [JSON.parse(contentOf(first).toString()) as NewFile, contentOf(second)];
}
