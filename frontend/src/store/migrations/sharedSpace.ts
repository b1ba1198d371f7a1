import type { Bytes } from "@/domain/bytes";
import { DamagedData, objectFormat, unlessDamaged, unpack } from "@/domain/envelope";
import { messageFromBytes } from "@/domain/notes/message";
import { type Heart, imageOfNote, type Note, type NoteRef } from "@/domain/notes/note";
import { isHeart, isNote, isNoteRef, knownFields } from "@/domain/notes/validate";
import type { Membership } from "@/domain/sharing/pairingState";
import { digest } from "@/domain/sync/digest";

import { anyObject, LIST } from "./format1";
import type { CounterReplica } from "../counters/CounterReplica";
import { updateEntries } from "../notes/storage/outbox";
import { findNote } from "../notes/storage/saveNotes";
import type { CloudFolder } from "../replication/CloudFolder";
import { inBatches, type Round } from "../replication/Round";
import { sharedFolders, sharedStorageId } from "../sharing/sharedFolders";
import { storageOf } from "../storage/CounterStorage";
import type { Thunk } from "../types";

type OldMessage = { type: "note"; note: Note } | { type: "heart"; on: NoteRef; heart: Heart };

const OLD_MESSAGE = objectFormat<OldMessage>(1, ({ type, note, on, heart }) =>
  type === "note" ? isNote(note) : isNoteRef(on) && isHeart(heart),
);
const RECEIPT = objectFormat<NoteRef>(1, isNoteRef);

/** By name, the version of each item that has been taken. */
const TAKEN_KEY = "format-1";
const TAKEN = anyObject<Record<string, string>>();

const OLD_NAMES = { separator: "." };

/** Merges whatever either member has left in the space in format 1. True if the partner says there that they left. */
export function takeFormat1Items(
  round: Round,
  membership: Membership,
  into: CounterReplica | null,
): Thunk<Promise<boolean>> {
  return async (dispatch, _, extra) => {
    const { own, partner } = sharedFolders(round.cloud, extra.cipher, membership, OLD_NAMES);
    if (!partner) return false;
    const storage = storageOf(extra, sharedStorageId(membership.channel));
    const before = (await storage.read(TAKEN_KEY, TAKEN)) ?? {};
    const taken = { ...before };

    async function takeFrom(folder: CloudFolder, replica: CounterReplica | null): Promise<boolean> {
      const items = (await folder.list()).sort((a, b) => (a.name < b.name ? -1 : 1));
      for (const item of replica ? items : []) {
        const name = folder.bare(item.name);
        if (taken[item.name] === item.version || !/^(records-|note)/.test(name)) continue;
        await unlessDamaged(async () => {
          const bytes = await folder.get(item);
          if (bytes && replica) await dispatch(takeItem(name, bytes, replica, folder === own));
        }, round.onSkipped);
        taken[item.name] = item.version;
      }
      for (const image of (await replica?.missingImages()) ?? []) {
        const item = items.find(
          ({ name }) => image.key && folder.bare(name) === `photo_${image.id}_${digest(image.key)}`,
        );
        await unlessDamaged(async () => {
          const bytes = item && (await folder.get(item, image.key));
          if (bytes) await replica?.writeImage(image, bytes);
        }, round.onSkipped);
      }
      // Only an item that opens under the pair key counts: anyone in the space could write the name.
      const left = items.find(({ name }) => folder.bare(name) === "left");
      return Boolean(left && (await unlessDamaged(() => folder.get(left), round.onSkipped)));
    }

    try {
      // This person writes no more in format 1, so their own items need one look only.
      if (!taken.own && into) await takeFrom(own, into).then(() => (taken.own = "taken"));
      return await takeFrom(partner, into);
    } finally {
      if (JSON.stringify(taken) !== JSON.stringify(before))
        await storage.write({ [TAKEN_KEY]: taken }, TAKEN);
    }
  };
}

/** For when the partner has updated too, and so reads them no more. */
export function removeOwnFormat1Items(round: Round, membership: Membership): Thunk {
  return async (_, __, { cipher }) => {
    const { own } = sharedFolders(round.cloud, cipher, membership, OLD_NAMES);
    await inBatches(round, await own.list(), (item) => own.remove(item));
  };
}

function takeItem(name: string, bytes: Bytes, replica: CounterReplica, isOwn: boolean): Thunk {
  return async (dispatch) => {
    if (name.startsWith("records-")) return replica.mergeRecords(unpack(bytes, LIST), isOwn);
    if (name.startsWith("note-receipt_"))
      return dispatch(updateEntries(replica.storage, [unpack(bytes, RECEIPT).id], null));

    const { message, file } = messageFromBytes(bytes, OLD_MESSAGE);
    if (message.type === "heart") {
      const note = await dispatch(findNote(replica.storage, message.on));
      if (!note) throw new DamagedData("A heart has no note");
      return replica.mergeNotes([{ ...note, hearts: [message.heart] }], isOwn);
    }
    const [note, image] = [knownFields(message.note), imageOfNote(message.note)];
    if (image && file && !(await replica.storage.files.uri(image.file)))
      await replica.writeImage(image, file);
    await replica.mergeNotes([note], isOwn);
  };
}
