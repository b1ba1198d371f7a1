import type { StoredMessage } from "./SupportInbox";

/** What could move a terminal's cursor, recolour it or reverse a line. */
const UNSAFE = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

function plain(line: string): string {
  return line
    .replaceAll("\t", "  ")
    .replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

/** Each of the writer's lines is quoted, so that none can pass for another message's heading. */
export function printMessage(stored: StoredMessage): string {
  const { id, createdAt, platform, appVersion, replyTo, message } = stored;
  return [
    `${id}  ${createdAt.toISOString()}  ${platform} ${appVersion}`,
    replyTo ? `Reply to ${replyTo}` : "No reply address",
    ...message.split(/\r\n?|\n/).map((line) => `> ${line}`),
  ]
    .map(plain)
    .join("\n");
}
