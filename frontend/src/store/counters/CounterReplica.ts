import type { Bytes } from "@/domain/bytes";
import { DamagedData, pack, unpack } from "@/domain/envelope";
import {
  imageOfNote,
  isInThread,
  isShown,
  isUnsent,
  type Note,
  type Thread,
} from "@/domain/notes/note";
import {
  overlap,
  PACKED_NOTES,
  packNotes,
  type PageSummary,
  unpackNotes,
} from "@/domain/notes/page";
import { RECORD_CHUNK } from "@/domain/records/chunks";
import { fromFormerPartner, fromPartner, isNewsTo } from "@/domain/records/incoming";
import { type Ledger, ledgerOf, latestStampIn } from "@/domain/records/ledger";
import { deletedPhotosIn } from "@/domain/records/photoFile";
import { isStorableEntry } from "@/domain/records/validate";
import type { ImageRef } from "@/domain/sync/image";

import { chunksOfRecords } from "./recordChunks";
import { receiveNotes } from "../notes/delivery/receive";
import type { NoteStore } from "../notes/storage/NoteStore";
import { markUndelivered } from "../notes/storage/outbox";
import { findNote, saveNotes, withNoteStore } from "../notes/storage/saveNotes";
import { imageArrived, stampSeen } from "../records/slice";
import { mergeRecords, nextStamp } from "../records/thunks";
import { type Chunk, imagesOf, type Replica } from "../replication/Replica";
import { SyncInterrupted } from "../replication/Round";
import { digestOf } from "../sealing";
import { type CounterStorage, storageOf } from "../storage/CounterStorage";
import { ImageFiles } from "../storage/ImageFiles";
import { storedRecords } from "../storage/storedRecords";
import type { Dispatch, Extra, Thunk } from "../types";

/** The part of a counter that passes to and from a partner. */
export interface Share {
  outgoing: Thread;
  incoming: Thread;
  /** The two have parted, so only what the other had added is still taken. */
  hasEnded?: boolean;
}

const [NOTES, RECORDS] = ["notes.", "records."];

/** With no `share`, it is the whole copy, as this person's own phones exchange it. */
export function replicaOf(storageId: string, share?: Share): Thunk<CounterReplica> {
  return (dispatch, _, extra) =>
    new CounterReplica(dispatch, extra, storageOf(extra, storageId), share);
}

/** None, for a chunk of records. */
export async function notesIn(chunk: Chunk): Promise<Note[]> {
  const bytes = chunk.name.startsWith(NOTES) && (await chunk.read());
  return bytes ? unpackNotes(unpack(bytes, PACKED_NOTES)) : [];
}

/** Hands one copy's records, notes and images to replication. */
export class CounterReplica implements Replica {
  private readonly images: ImageFiles;

  constructor(
    private readonly dispatch: Dispatch,
    private readonly extra: Extra,
    readonly storage: CounterStorage,
    private readonly share?: Share,
  ) {
    this.images = ImageFiles.of(storage, extra.cipher);
  }

  async chunks(): Promise<Chunk[]> {
    const { ledger } = await storedRecords(this.storage);
    const records = await chunksOfRecords(this.extra.cipher, ledger, this.share?.outgoing);
    const notes = await this.withNotes(async (store) => {
      const chunks: Chunk[] = [];
      const thread = this.share?.outgoing;
      for (const page of store.summaries) {
        const part = thread ? overlap(thread, page) : "all";
        if (part === "all") chunks.push(this.wholePage(page));
        if (part === "some" && thread) chunks.push(...(await this.partOfPage(store, page, thread)));
      }
      return chunks;
    });
    return [...records.map((chunk) => ({ ...chunk, name: RECORDS + chunk.name })), ...notes];
  }

  async merge(name: string, bytes: Bytes, isOwn: boolean): Promise<void> {
    if (name.startsWith(RECORDS)) return this.mergeRecords(unpack(bytes, RECORD_CHUNK), isOwn);
    const packed = unpack(bytes, PACKED_NOTES);
    const notes = unpackNotes(packed);
    await this.mergeNotes(notes, isOwn);
    await this.withNotes((store) => store.markMended(name.slice(NOTES.length)));
    if (notes.length < packed.rows.length) throw new DamagedData("A note breaks its rules");
  }

  async mergeRecords(entries: readonly unknown[], isOwn: boolean): Promise<void> {
    const { dispatch, storage, share } = this;
    const storable = entries.filter(isStorableEntry);
    const accepted = (ledger: Ledger): Ledger => {
      const news = storable.filter((entry) => isNewsTo(ledger, entry));
      if (!share || isOwn) return ledgerOf(news);
      if (share.hasEnded) return fromFormerPartner(news, ledger, share.incoming);
      dispatch(stampSeen(latestStampIn(ledgerOf(news))));
      return fromPartner(news, ledger, share.incoming, dispatch(nextStamp()));
    };
    await dispatch(mergeRecords(storage, accepted, { areFromOutside: true }));
    if (storable.length < entries.length) throw new DamagedData("A record breaks its rules");
  }

  async mergeNotes(notes: readonly Note[], isOwn: boolean): Promise<void> {
    const { dispatch, storage, share } = this;
    if (share && !isOwn) return dispatch(receiveNotes(storage, share.incoming, notes));

    const { added } = await dispatch(saveNotes(storage, notes));
    // What this person's last phone offered, the partner may not have taken yet.
    const offered = added.filter((note) => isShown(note) && note.author === share?.outgoing.self);
    await dispatch(
      markUndelivered(
        storage,
        offered.map((note) => ({ note, partner: note.recipient })),
      ),
    );
  }

  async isDamaged(): Promise<boolean> {
    const { damaged } = await storedRecords(this.storage);
    return damaged || this.withNotes(({ summaries }) => summaries.some((page) => page.damaged));
  }

  async missingImages(): Promise<ImageRef[]> {
    return this.images.lacking(imagesOf(await this.chunks()));
  }

  readImage(image: ImageRef): Promise<Bytes | null> {
    return this.images.read(image);
  }

  async writeImage(image: ImageRef, bytes: Bytes): Promise<void> {
    const { dispatch, storage } = this;
    await this.images.write(image, bytes);
    // It may have been deleted or unsent while it was on its way.
    const note = await dispatch(findNote(storage, image));
    const isGone = note
      ? isUnsent(note)
      : deletedPhotosIn((await storedRecords(storage)).ledger).includes(image.id);
    if (isGone) return storage.files.remove(image.file);
    dispatch(imageArrived());
  }

  private wholePage({ prefix, digest, images }: PageSummary): Chunk {
    const read = (): Promise<Bytes> =>
      this.withNotes(async (store) => {
        const { notes } = await store.read(prefix);
        const isSame = store.summaries.some((page) => page.digest === digest);
        return isSame ? pack(packNotes(notes), PACKED_NOTES) : null;
      }).then((bytes) => bytes ?? Promise.reject(new SyncInterrupted()));
    return { name: NOTES + prefix, digest, images, read };
  }

  private async partOfPage(
    store: NoteStore,
    { prefix }: PageSummary,
    thread: Thread,
  ): Promise<Chunk[]> {
    const notes = (await store.read(prefix)).notes.filter((note) => isInThread(thread, note));
    if (notes.length === 0) return [];
    const bytes = pack(packNotes(notes), PACKED_NOTES);
    const images = notes.flatMap((note) => imageOfNote(note) ?? []);
    return [
      {
        name: NOTES + prefix,
        digest: await digestOf(this.extra.cipher, bytes),
        images,
        read: async () => bytes,
      },
    ];
  }

  private withNotes<Result>(job: (store: NoteStore) => Promise<Result> | Result): Promise<Result> {
    return this.dispatch(withNoteStore(this.storage, job));
  }
}
