import { scryptAsync } from "@noble/hashes/scrypt.js";
import { base32crockford, base64, hex } from "@scure/base";

import { PAGES } from "@sincewe/protocol/http";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import type { Bytes } from "../bytes";

export const CODE_LENGTH = 6;
export const CODE_RANDOM_BYTES = 4;

const CODE = /^[0-9A-HJKMNP-TV-Z]{6}$/;
/** Chat apps add a query of their own before the fragment, or escape the `#`. */
const IN_LINK = /\/JOIN\b\S*?(?:#|%23|[?&]CODE=)([0-9A-Z]{6})\b/;
const IN_SENTENCE = /\bCODE(?: IS)?:?\s+([0-9A-Z]{3}[ -]?[0-9A-Z]{3})\b/;

/** What the server files an invite under, and the key that seals its parts. */
export interface StretchedCode {
  id: string;
  key: string;
}

export function codeFrom(random: Bytes): string {
  return base32crockford.encode(random).slice(0, CODE_LENGTH);
}

/** Finds the code in whatever was typed or pasted. Null if there is none. */
export function readCode(text: string): string | null {
  const plain = text.normalize("NFKC").toUpperCase();
  const written = (IN_LINK.exec(plain) ?? IN_SENTENCE.exec(plain))?.[1] ?? plain;
  const code = written
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return CODE.test(code) ? code : null;
}

/** Null unless the text holds an invite's link. */
export function codeInLink(text: string): string | null {
  return IN_LINK.test(text.toUpperCase()) ? readCode(text) : null;
}

export function spacedCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** A browser never sends the fragment, so the server never gets the code. */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}${PAGES.join}#${code}`;
}

export function joinRoute(code: string): string {
  return `/join?code=${code}`;
}

export function inviteMessage(serverUrl: string, code: string): string {
  return [
    `Count our days with me on SinceWe: ${inviteLink(serverUrl, code)}`,
    `Or enter the code ${spacedCode(code)} in the app. It works once, within ${INVITE_OPEN_HOURS} hours.`,
  ].join("\n\n");
}

/** Slow on purpose: a code has only 30 bits. */
export async function stretchCode(code: string): Promise<StretchedCode> {
  const bytes = await scryptAsync(code, "sincewe/invite/1", { N: 2 ** 13, r: 8, p: 1, dkLen: 64 });
  return { id: hex.encode(bytes.slice(0, 32)), key: base64.encode(bytes.slice(32)) };
}
