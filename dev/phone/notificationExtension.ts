import { base64 } from "@scure/base";

import { jsonFromBytes, jsonToBytes } from "@/domain/bytes";
import {
  EXTENSION_KEY_ITEM,
  type ExtensionKey,
  type PushCard,
  pushCardName,
} from "@/domain/notes/pushCard";
import { dated } from "@/domain/notes/widgetFile";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import type { Cipher } from "@/services/Cipher";
import type { FileStore } from "@/services/FileStore";
import type { Alert } from "@/services/Notifications";
import type { Push } from "@/services/PushGateway";
import { unseal } from "@/store/sealing";

import type { SystemState } from "./state";

const { receivedNotes, unsentNotes } = WIDGET_FOLDERS;
const FIXED_WORDS = { title: "SinceWe", body: "Your partner left you a note.", route: "/notes" };

/** What an iPhone's notification extension does with an alert, as docs/notes.md sets out. */
export async function runNotificationExtension(
  { note }: Push,
  { keychain, timeZone }: SystemState,
  { cipher, files }: { cipher: Cipher; files: FileStore },
): Promise<Alert> {
  const untouched = { ...FIXED_WORDS, id: note?.noteId ?? "note" };
  const item = keychain[EXTENSION_KEY_ITEM];
  if (!note || !item) return untouched;

  const { key, author, hideText } = JSON.parse(item) as ExtensionKey;
  const under = { key, author, name: pushCardName(note.noteId) };
  const plain = await unseal(cipher, under, base64.decode(note.sealed)).catch(() => null);
  if (!plain) return untouched;

  const { title, body, hiddenBody, unsent, widget } = jsonFromBytes(plain) as PushCard;
  const mark = `${unsentNotes}/${note.noteId}`;
  if (unsent) await files.write(mark, new Uint8Array());
  const gone = (await files.read(mark)) !== null;
  if (widget && !gone) {
    await files.write(
      `${receivedNotes}/${widget.stamp}.json`,
      jsonToBytes(dated(widget, timeZone)),
    );
  }
  return { ...untouched, title, body: gone || hideText ? hiddenBody : body };
}
