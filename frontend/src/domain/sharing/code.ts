import { scryptAsync } from "@noble/hashes/scrypt.js";
import { base32crockford, base64, hex } from "@scure/base";

import { type Message, msg } from "@/locales";
import { PAGES } from "@sincewe/protocol/http";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import type { Bytes } from "../bytes";

const CODE_LENGTH = 6;
export const CODE_RANDOM_BYTES = 4;

const CODE = /^[0-9A-HJKMNP-TV-Z]{6}$/;
/** Chat apps add a query of their own before the fragment. */
const IN_LINK = /\/join\b[^\s#]{0,500}?(?:#|[?&]code=)([\dA-Z]{6})(?![\dA-Z])/gi;
/** A word of six letters and digits, or two of three. Two such pairs can overlap. */
const IN_WORDS = /(?:^|[^\dA-ZÀ-ɏ])(?=([\dA-Z]{3})[ -]?([\dA-Z]{3})(?![\dA-ZÀ-ɏ]))/gi;
/** "Code" or "code is" in each of our languages. `\W` takes the words that aren't in ASCII. */
const LABEL = /(?:\bcode(?: is| ist| est)?|\bc[oó]digo(?: es)?|코드|コード|码)\W{0,4}$/i;
/** Soft hyphens, zero-width spaces and direction marks, which chat apps add to what is copied. */
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** A redirect escapes the link that it wraps, and each further one escapes the `%` again. */
const ESCAPED = /%(?:25)*([2-7][\dA-F])/gi;

/** What the server files an invite under, and the key that seals its parts. */
export interface StretchedCode {
  id: string;
  key: string;
}

export function codeFrom(random: Bytes): string {
  return base32crockford.encode(random).slice(0, CODE_LENGTH);
}

/** Finds the code in whatever was typed or pasted. Null if there is none, or more than one. */
export function readCode(text: string): string | null {
  return onlyOne(codesIn(text));
}

/** What to tell someone whose text `readCode` can't read. */
export function whyNoCode(text: string): Message {
  return msg(
    codesIn(text).length > 1
      ? "That could be more than one code. Enter only the {length, number} letters and digits of yours."
      : "A code has {length, number} letters and digits, and never a U. You can paste the whole invite too.",
    { length: CODE_LENGTH },
  );
}

/** Null unless the text holds an invite's link. */
export function codeInLink(text: string): string | null {
  return onlyOne(codesInLinks(plainText(text)));
}

function onlyOne([code, ...others]: string[]): string | null {
  return code && others.length === 0 ? code : null;
}

function codesIn(text: string): string[] {
  const plain = plainText(text);
  const linked = codesInLinks(plain);
  if (linked.length > 0) return linked;
  const whole = validCodes([plain.replace(/[^\dA-Z]/gi, "")]);
  return whole.length > 0 ? whole : codesInWords(plain.replace(/https?:\/\/\S+/gi, " "));
}

function plainText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .replace(ESCAPED, (_, byte: string) => decodeURIComponent(`%${byte}`));
}

function codesInLinks(text: string): string[] {
  return validCodes([...text.matchAll(IN_LINK)].map(([, written = ""]) => written));
}

/** Many plain words would pass for a code, so this keeps those that look most like one. */
function codesInWords(text: string): string[] {
  const hasSmallLetters = /[a-z]/.test(text);
  const isUnlikeAWord = (half: string): boolean =>
    /\d|^[^AEIOUY]+$/i.test(half) || (hasSmallLetters && half === half.toUpperCase());

  const candidates = [...text.matchAll(IN_WORDS)].flatMap((match) => {
    const halves = match.slice(1);
    const written = halves.join("").toUpperCase();
    const oddHalves = halves.filter(isUnlikeAWord).length;
    // No code is ever shown with an I, an L or an O, though one may be mistyped with them.
    const isAsShown = CODE.test(written);
    if (oddHalves === 0 && !isAsShown) return [];
    const isLabelled = LABEL.test(text.substring(match.index - 16, match.index + 1));
    const likeness = 2 * oddHalves + Number(isAsShown) + Number(isLabelled);
    return validCodes([written]).map((code) => ({ code, likeness }));
  });
  const best = candidates.reduce((most, { likeness }) => Math.max(most, likeness), 0);
  return [...new Set(candidates.flatMap(({ code, likeness }) => (likeness === best ? code : [])))];
}

function validCodes(written: string[]): string[] {
  const codes = written.map((each) => each.toUpperCase().replace(/O/g, "0").replace(/[IL]/g, "1"));
  return [...new Set(codes)].filter((code) => CODE.test(code));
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

export function inviteMessage(serverUrl: string, code: string): Message {
  return msg(
    "Count our days with me on SinceWe: {link}\n\nOr enter the code {code} in the app. It works once, within {hours, plural, one {# hour} other {# hours}}.|sent to the partner; keep a space before the link and the line break after it",
    { link: inviteLink(serverUrl, code), code: spacedCode(code), hours: INVITE_OPEN_HOURS },
  );
}

/** Slow on purpose: a code has only 30 bits. */
export async function stretchCode(code: string): Promise<StretchedCode> {
  const bytes = await scryptAsync(code, "sincewe/invite/1", { N: 2 ** 13, r: 8, p: 1, dkLen: 64 });
  return { id: hex.encode(bytes.slice(0, 32)), key: base64.encode(bytes.slice(32)) };
}
