import { base64 } from "@scure/base";

import { jsonFromBytes, jsonToBytes } from "@/domain/bytes";
import type { AlertPhrases } from "@/domain/notes/alertPhrases";
import {
  type CardWords,
  EXTENSION_KEY_ITEM,
  type ExtensionKey,
  type PushCard,
  pushCardName,
} from "@/domain/notes/pushCard";
import { dated } from "@/domain/notes/widgetFile";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { fillSlots } from "@/domain/widget/slots";
import type { Cipher } from "@/services/Cipher";
import type { FileStore } from "@/services/FileStore";
import type { Push } from "@/services/PushGateway";
import { unseal } from "@/store/sealing";
import { readNewest } from "@/store/widgets/containerFiles";
import { carriedNote, FIXED_ALERT_WORDS } from "@sincewe/protocol/push";

import type { ShownAlert, SystemState } from "./state";

const { alertPhrases, receivedNotes, unsentNotes } = WIDGET_FOLDERS;

/** What an iPhone's notification extension does with an alert, as docs/notes.md sets out. */
export async function runNotificationExtension(
  push: Push,
  { keychain, timeZone }: SystemState,
  { cipher, files }: { cipher: Cipher; files: FileStore },
): Promise<ShownAlert> {
  const note = carriedNote(push);
  const alert = { ...FIXED_ALERT_WORDS, id: push.note?.noteId ?? "note", route: "/notes" };
  const stored = (await readNewest<AlertPhrases>(files, alertPhrases))?.phrases ?? {};
  const unopened = { ...alert, body: stored.unopened ?? alert.body, passive: true };
  const item = keychain[EXTENSION_KEY_ITEM];
  if (!note || !item) return unopened;

  const { key, author, hideText } = JSON.parse(item) as ExtensionKey;
  const under = { key, author, name: pushCardName(note.noteId) };
  const plain = await unseal(cipher, under, base64.decode(note.sealed)).catch(() => null);
  if (!plain) return unopened;

  const card = jsonFromBytes(plain) as PushCard;
  const { unsent, widget } = card;
  const mark = `${unsentNotes}/${note.noteId}`;
  if (unsent) await files.write(mark, new Uint8Array());
  const gone = (await files.read(mark)) !== null;
  if (widget && !gone) {
    await files.write(
      `${receivedNotes}/${widget.stamp}.json`,
      jsonToBytes(dated(widget, timeZone)),
    );
  }
  return {
    ...(gone ? unopened : alert),
    title: wordsFor("title", card, stored),
    body: wordsFor(gone || hideText ? "hiddenBody" : "body", card, stored),
  };
}

function wordsFor(field: keyof CardWords, card: PushCard, stored: AlertPhrases["phrases"]): string {
  const phrase = stored[card.phrases?.[field] ?? ""];
  return phrase ? fillSlots(phrase, { caption: card.caption ?? "" }) : card[field];
}
