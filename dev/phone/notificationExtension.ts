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
import type { Push } from "@/services/PushGateway";
import { unseal } from "@/store/sealing";
import { carriedNote, FIXED_ALERT_WORDS } from "@sincewe/protocol/push";

import type { ShownAlert, SystemState } from "./state";

const { receivedNotes, unsentNotes } = WIDGET_FOLDERS;

/** What an iPhone's notification extension does with an alert, as docs/notes.md sets out. */
export async function runNotificationExtension(
  push: Push,
  { keychain, timeZone }: SystemState,
  { cipher, files }: { cipher: Cipher; files: FileStore },
): Promise<ShownAlert> {
  const note = carriedNote(push);
  const alert = { ...FIXED_ALERT_WORDS, id: push.note?.noteId ?? "note", route: "/notes" };
  const unopened = { ...alert, passive: true };
  const item = keychain[EXTENSION_KEY_ITEM];
  if (!note || !item) return unopened;

  const { key, author, hideText } = JSON.parse(item) as ExtensionKey;
  const under = { key, author, name: pushCardName(note.noteId) };
  const plain = await unseal(cipher, under, base64.decode(note.sealed)).catch(() => null);
  if (!plain) return unopened;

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
  return gone
    ? { ...unopened, title, body: hiddenBody }
    : { ...alert, title, body: hideText ? hiddenBody : body };
}
