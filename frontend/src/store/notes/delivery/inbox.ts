import { base64 } from "@scure/base";

import { type Bytes, jsonFromBytes } from "@/domain/bytes";
import { DamagedData } from "@/domain/envelope";
import { MESSAGE, messageFromBytes } from "@/domain/notes/message";
import { imageOfNote, isInThread, type Note } from "@/domain/notes/note";
import { messageIn, type PushCard } from "@/domain/notes/pushCard";

import { receiveNotes } from "./receive";
import { sealFor } from "./seals";
import { syncRequested } from "../../events";
import { currentStorage } from "../../records/thunks";
import { seal, unseal } from "../../sealing";
import { selectPairing } from "../../sharing/selectors";
import { sharedFolders } from "../../sharing/sharedFolders";
import { ImageFiles } from "../../storage/ImageFiles";
import type { Thunk } from "../../types";
import { type Pair, selectPair, selectPairThreads } from "../selectors";
import { updateEntries } from "../storage/outbox";

export function receiveByRelay(noteId: string, sealed: Bytes): Thunk {
  return withPair(
    (pair) =>
      (dispatch, _, { cipher, relay, runExclusive }) =>
        runExclusive("send", async () => {
          const bytes = await unseal(cipher, sealFor("relay", noteId, pair, pair.partner), sealed);
          const { message, file } = messageFromBytes(bytes, MESSAGE);
          await dispatch(receiveMessage(pair, message.note, async () => file));

          const receipt = await seal(cipher, sealFor("receipt", noteId, pair), Uint8Array.of(1));
          relay.send({ type: "note:received", noteId, sealed: base64.encode(receipt) });
        }),
  );
}

/** Only a receipt that opens under the pair key counts, since the relay could make up any other. */
export function receiptByRelay(noteId: string, sealed: string): Thunk {
  return withPair((pair) => async (dispatch, _, { cipher }) => {
    const storage = dispatch(currentStorage());
    await unseal(cipher, sealFor("receipt", noteId, pair, pair.partner), base64.decode(sealed));
    await dispatch(updateEntries(storage, [noteId], null));
  });
}

export function receiveByPush({ noteId, sealed }: { noteId: string; sealed: string }): Thunk {
  return withPair((pair) => async (dispatch, getState, { cipher, cloud }) => {
    const pairing = selectPairing(getState());
    const card = await unseal(
      cipher,
      sealFor("push", noteId, pair, pair.partner),
      base64.decode(sealed),
    );
    const { note, image } = messageIn(jsonFromBytes(card) as PushCard) ?? {};
    const folder = pairing && sharedFolders(cloud, cipher, pairing).partner;
    if (note)
      await dispatch(receiveMessage(pair, note, async () => (image && folder?.get(image)) ?? null));
  });
}

/** The file comes first, so that the note never shows without it. */
function receiveMessage(pair: Pair, note: Note, readFile: () => Promise<Bytes | null>): Thunk {
  return async (dispatch, getState, { cipher }) => {
    const threads = selectPairThreads(getState());
    if (pair !== selectPair(getState()) || !threads || !isInThread(threads.incoming, note)) {
      throw new DamagedData("The note is not one of this pairing's");
    }
    const [storage, image] = [dispatch(currentStorage()), imageOfNote(note)];
    const file = image && !(await storage.files.uri(image.file)) && (await readFile());
    if (file) await ImageFiles.of(storage, cipher).write(image, file);
    await dispatch(receiveNotes(storage, threads.incoming, [note]));
    dispatch(syncRequested());
  };
}

function withPair(job: (pair: Pair) => Thunk): Thunk {
  return async (dispatch, getState) => {
    const pair = selectPair(getState());
    if (pair) await dispatch(job(pair));
  };
}
