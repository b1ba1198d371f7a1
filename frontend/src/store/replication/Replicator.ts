import { hex } from "@scure/base";

import type { Bytes } from "@/domain/bytes";
import { type Format, pack, unlessDamaged } from "@/domain/envelope";
import {
  type ChunkEntry,
  type CloudIndex,
  type ItemRef,
  recentSince,
  refOf,
  ROLL_UP,
  uploadName,
} from "@/domain/sync/cloudIndex";
import { MOST_RECENT_ENTRIES } from "@/domain/sync/limits";
import type { CloudItem } from "@/services/CloudStore";
import type { Services } from "@/services/Services";

import type { CloudFolder } from "./CloudFolder";
import { type ChunkReceiver, pullChunks, readIndex, UnreadableRollUp } from "./pull";
import type { Chunk } from "./Replica";
import { entriesOf, type KnownIndex, NO_INDEX, type ReplicationState } from "./ReplicationState";
import { inBatches, type Round } from "./Round";
import { digestOf } from "../sealing";

/** One writer's place in a space, and the rules that differ between the private and the shared one. */
export interface Place<Header> {
  round: Round;
  state: ReplicationState;
  folder: CloudFolder;
  indexName: string;
  format: Format<CloudIndex<Header>>;
  /** The own index is not as this phone left it: it is missing, or another of this person's phones wrote it. */
  onOwnIndexChanged(item: CloudItem | null): Promise<void>;
  /** Removes items that the own index no longer names. `isSweep` if they come from a list of all. */
  discard(items: ItemRef[], isSweep: boolean): Promise<void>;
}

/** Exchanges chunks with a space. It knows nothing of what they hold. */
export class Replicator<Header> {
  private readonly state: ReplicationState;

  constructor(
    private readonly services: Pick<Services, "cipher" | "random">,
    private readonly place: Place<Header>,
  ) {
    this.state = place.state;
  }

  get peerHeader(): Header | null {
    return (this.state.now.peer?.header ?? null) as Header | null;
  }

  /** Whether the peer is known to hold all that this writer held when it had this digest. */
  peerHas(digest: string | null): boolean {
    const { peer } = this.state.now;
    return digest !== null && (peer?.digest === digest || peer?.merged === digest);
  }

  digestOf(chunks: readonly Chunk[]): Promise<string> {
    const digests = chunks
      .map(({ digest }) => digest)
      .sort()
      .join();
    return digestOf(this.services.cipher, new TextEncoder().encode(digests));
  }

  async verifyOwnIndex(): Promise<void> {
    const { item } = this.state.now.own;
    const found = await this.place.folder.stat(item ?? { name: this.place.indexName });
    if (found?.version !== item?.version) await this.place.onOwnIndexChanged(found);
    this.state.isVerified = true;
  }

  /** Goes on from an index that another phone wrote, or from none. Its items are never overwritten. */
  adopt(index: KnownIndex): Promise<void> {
    this.state.needsSweep = true;
    return this.state.save({ own: { ...index, tag: "", published: null }, isWriting: true });
  }

  /** Merges what an adopted index holds, or mends damage from what this phone itself uploaded. */
  async pullOwn(receiver: ChunkReceiver): Promise<void> {
    const { own } = this.state.now;
    const unmerged = new Set(
      (await receiver.isDamaged()) ? Object.keys(entriesOf(own)) : own.unmerged,
    );
    const pull = { ...this.place, ...this.services, index: own, isOwn: true };
    await pullChunks(
      { ...pull, onResult: (name) => unmerged.delete(name) },
      [...unmerged],
      receiver,
    ).finally(() => this.state.save({ own: { ...own, unmerged: [...unmerged] } }));
  }

  /** One metadata call, unless the peer has written. Gives the uploads that it newly asks for again. */
  async refreshPeer(folder: CloudFolder, indexName: string): Promise<string[]> {
    const { peer, unreadable } = this.state.now;
    const item = await folder.stat(peer?.item ?? { name: indexName });
    if (!item || item.version === peer?.item?.version) return [];

    const found = await unlessDamaged(
      () => readIndex(folder, item, this.place.format, peer),
      (error) => {
        if (!(error instanceof UnreadableRollUp)) return this.place.round.onSkipped(error);
        this.state.set({ unreadable: { ...unreadable, [uploadName(error.item)]: item.version } });
      },
    );
    this.state.set({
      peer: found
        ? { ...found.index, header: found.header }
        : { ...NO_INDEX, header: null, ...peer, item },
    });
    if (found) this.forgetUploads(found.index.unreadable);
    return found?.index.unreadable ?? [];
  }

  async pullPeer(folder: CloudFolder, receiver: ChunkReceiver): Promise<void> {
    const { peer } = this.state.now;
    if (!peer) return;
    const entries = entriesOf(peer);
    const unmerged = new Set((await receiver.isDamaged()) ? Object.keys(entries) : peer.unmerged);
    const names = [...unmerged].filter((name) =>
      this.isWorthTrying(entries[name]?.item, entries[name]?.digest),
    );
    const onResult = (name: string, upload?: string): void =>
      upload ? this.noteUnreadable(upload) : void unmerged.delete(name);

    const pull = { ...this.place, ...this.services, folder, index: peer, isOwn: false, onResult };
    await pullChunks(pull, names, receiver).finally(() =>
      this.state.save({
        peer: { ...peer, unmerged: [...unmerged] },
        ...(unmerged.size === 0 && peer.digest && { merged: peer.digest }),
      }),
    );
  }

  /** An upload that couldn't be read is tried again only once the peer has written its index anew. */
  isWorthTrying(item: ItemRef | undefined, digest?: string): boolean {
    const { peer, unreadable } = this.state.now;
    return !item || unreadable[uploadName(item, digest)] !== peer?.item?.version;
  }

  noteUnreadable(upload: string): void {
    const { peer, unreadable } = this.state.now;
    this.state.set({ unreadable: { ...unreadable, [upload]: peer?.item?.version ?? "" } });
  }

  /** Stops asking for any upload that failed under an earlier index and is no longer needed. */
  pruneUnreadable(wantedImages: readonly ItemRef[]): void {
    const { peer, unreadable } = this.state.now;
    if (!peer || Object.keys(unreadable).length === 0) return;
    const entries = entriesOf(peer);
    const needed = new Set([
      ...wantedImages.map((item) => uploadName(item)),
      ...peer.unmerged.map((name) =>
        uploadName(entries[name]?.item ?? { name }, entries[name]?.digest),
      ),
    ]);
    const kept = Object.entries(unreadable).filter(
      ([upload, at]) => needed.has(upload) || at === peer.item?.version,
    );
    this.state.set({ unreadable: Object.fromEntries(kept) });
  }

  /** Uploads the chunks that the peer lacks, then the index, and then clears up. False if nothing had changed. */
  async publish(chunks: readonly Chunk[], header: Header): Promise<boolean> {
    const { state, place, services } = this;
    const { own, peer } = state.now;
    const [before, theirs] = [entriesOf(own), entriesOf(peer ?? NO_INDEX)];
    const entries: Record<string, ChunkEntry> = {};
    const uploads = chunks.filter(({ name, digest }) => {
      const old = before[name];
      entries[name] = old?.digest === digest ? old : { digest };
      // An old upload may hold words that have since been unsent, so it is never left as it is.
      return old?.item ? old.digest !== digest : theirs[name]?.digest !== digest;
    });

    const digest = await this.digestOf(chunks);
    // Equal digests already say that all is merged, and a write to say so would cost the peer a read.
    const merged = state.now.merged === digest ? own.merged : state.now.merged;
    const unreadable = Object.keys(state.now.unreadable).sort();
    const indexOf = ({ rollUp, rolledUp }: KnownIndex): Bytes =>
      pack(
        { digest, merged, rollUp, recent: recentSince(rolledUp, entries), unreadable, header },
        place.format,
      );
    const isPublished = async (): Promise<boolean> =>
      (await digestOf(services.cipher, indexOf(state.now.own))) === state.now.own.published;
    if (uploads.length === 0 && !state.needsSweep && (await isPublished())) return false;

    if (!state.isVerified) await this.verifyOwnIndex();
    const wrote = await state
      .writing(async () => {
        await this.upload(uploads, entries);
        if (await isPublished()) return false;
        await this.rollUpIfLong(entries);
        const next = state.now.own;
        const bytes = indexOf(next);
        const item = await place.folder.put(next.item ?? { name: place.indexName }, bytes);
        const [recent, published] = [
          recentSince(next.rolledUp, entries),
          await digestOf(services.cipher, bytes),
        ];
        state.set({ own: { ...next, item, digest, merged, recent, published } });
        return true;
      })
      .catch((error: unknown) => {
        // Even a plain refusal can follow uploads that no index names.
        state.needsSweep = true;
        throw error;
      })
      .finally(() => state.save());

    await state.writing(() => this.discardUnnamed(own));
    await state.settle();
    return wrote;
  }

  private async upload(
    chunks: readonly Chunk[],
    entries: Record<string, ChunkEntry>,
  ): Promise<void> {
    const { state, place } = this;
    const tag = state.now.own.tag || this.newTag();
    const uploaded = { ...entriesOf(state.now.own) };
    let { published } = state.now.own;
    try {
      await inBatches(place.round, chunks, async (chunk) => {
        const { name, digest } = chunk;
        const [bytes, old] = [await chunk.read(), uploaded[name]?.item];
        if (!bytes) return;
        const target = old?.name.includes(tag)
          ? old
          : { name: `${place.folder.prefix}chunk_${tag}_${this.newTag()}` };
        published = null;
        uploaded[name] = entries[name] = {
          digest,
          item: refOf(await place.folder.put(target, bytes)),
        };
      });
    } finally {
      // So that an upload which is cut short goes on from here.
      const { own } = state.now;
      state.set({ own: { ...own, tag, published, recent: recentSince(own.rolledUp, uploaded) } });
    }
  }

  private async rollUpIfLong(entries: Record<string, ChunkEntry>): Promise<void> {
    const [{ own }, { folder }] = [this.state.now, this.place];
    if (Object.keys(recentSince(own.rolledUp, entries)).length <= MOST_RECENT_ENTRIES) return;
    const item = await folder.put(
      { name: `${folder.prefix}entries_${this.newTag()}` },
      pack(entries, ROLL_UP),
    );
    this.state.set({ own: { ...own, rollUp: refOf(item), rolledUp: entries, recent: {} } });
  }

  /** After a write whose outcome is unknown, only a list of the whole folder shows what is left over. */
  private async discardUnnamed(before: KnownIndex): Promise<void> {
    const { state, place } = this;
    const itemsOf = (index: KnownIndex): ItemRef[] =>
      [index.item, index.rollUp, ...Object.values(entriesOf(index)).map(({ item }) => item)].filter(
        (item) => !!item,
      );
    const named = new Set(itemsOf(state.now.own).map(({ name, id }) => `${name} ${id}`));
    const isSweep = state.needsSweep;
    state.needsSweep = false;
    const candidates = isSweep ? await place.folder.list() : itemsOf(before);
    const unnamed = candidates.filter(({ name, id }) => !named.has(`${name} ${id}`));
    if (isSweep || unnamed.length > 0) await place.discard(unnamed, isSweep);
  }

  private forgetUploads(unreadable: readonly string[]): void {
    const { own } = this.state.now;
    const isLost = (item?: ItemRef | null, digest?: string): boolean =>
      !!item && unreadable.includes(uploadName(item, digest));
    const all = Object.entries(entriesOf(own));
    const kept = all.filter(([, { item, digest }]) => !isLost(item, digest));
    if (kept.length === all.length && !isLost(own.rollUp)) return;

    const { rollUp, rolledUp } = isLost(own.rollUp) ? NO_INDEX : own;
    const recent = recentSince(rolledUp, Object.fromEntries(kept));
    this.state.needsSweep = true;
    this.state.set({ own: { ...own, rollUp, rolledUp, recent }, isWriting: true });
  }

  private newTag(): string {
    return hex.encode(this.services.random.bytes(6));
  }
}
