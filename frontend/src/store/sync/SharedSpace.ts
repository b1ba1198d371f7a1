import { unlessDamaged } from "@/domain/envelope";
import { isEntryOf, type OutboxEntry } from "@/domain/notes/delivery";
import type { Thread } from "@/domain/notes/note";
import type { Membership } from "@/domain/sharing/pairingState";
import { type ItemRef, uploadName } from "@/domain/sync/cloudIndex";
import type { ImageRef } from "@/domain/sync/image";
import { type LeaveNotice, SHARED_INDEX, type SharedHeader } from "@/domain/sync/sharedHeader";
import type { CloudItem } from "@/services/CloudStore";

import { eachDespiteFailure } from "./eachDespiteFailure";
import type { CounterReplica } from "../counters/CounterReplica";
import { readOutbox, updateEntries } from "../notes/storage/outbox";
import { imageItem, ImageQueue } from "../replication/ImageQueue";
import { readIndex } from "../replication/pull";
import { type Chunk, imagesOf, type Source } from "../replication/Replica";
import { entriesOf, NO_INDEX, ReplicationState } from "../replication/ReplicationState";
import { Replicator } from "../replication/Replicator";
import { inBatches, type Round, SyncInterrupted } from "../replication/Round";
import { type SharedFolders, sharedFolders, sharedStorageId } from "../sharing/sharedFolders";
import { storageOf } from "../storage/CounterStorage";
import type { Dispatch, Extra, Thunk } from "../types";

const INDEX_NAME = "index";

interface Options {
  /** The counter that is shared here; null once it has been deleted. */
  replica: CounterReplica | null;
  /** The notes whose delivery this space settles. */
  thread: Thread;
  /** Whether this person's private space holds an image. */
  isBackedUp?: (imageId: string) => boolean;
  /** Another of this person's phones has left a leave notice here. */
  onOwnLeave?: () => Promise<void>;
  trustsInviteKey?: boolean;
}

/** The space that two people share, for one round. */
export class SharedSpace {
  private readonly folders: SharedFolders;
  private readonly replicator: Replicator<SharedHeader>;
  private readonly images: ImageQueue;

  private constructor(
    private readonly dispatch: Dispatch,
    private readonly extra: Extra,
    private readonly round: Round,
    readonly state: ReplicationState,
    membership: Membership,
    private readonly options: Options,
  ) {
    this.folders = sharedFolders(round.cloud, extra.cipher, membership, options);
    const folder = this.folders.own;
    this.images = new ImageQueue(state, folder);
    this.replicator = new Replicator(extra, {
      round,
      state,
      folder,
      indexName: folder.prefix + INDEX_NAME,
      format: SHARED_INDEX,
      onOwnIndexChanged: (item) => this.adopt(item),
      discard: (items, isSweep) =>
        inBatches(round, isSweep ? this.images.takeFrom(items) : items, (item) =>
          folder.remove(item),
        ),
    });
  }

  static open(round: Round, membership: Membership, options: Options): Thunk<Promise<SharedSpace>> {
    return async (dispatch, _, extra) => {
      const state = await ReplicationState.of(
        storageOf(extra, sharedStorageId(membership.channel)),
      );
      return new SharedSpace(dispatch, extra, round, state, membership, options);
    };
  }

  /** Null until the partner has published an index. */
  get partnersHeader(): SharedHeader | null {
    return this.replicator.peerHeader;
  }

  /** Reads the partner's index if it has changed, and merges their chunks unless told not to. */
  async pullPartner(merges = true): Promise<void> {
    const { replicator, images } = this;
    const { partner } = this.folders;
    const { replica } = this.options;
    if (!partner) return;
    const unreadable = await replicator.refreshPeer(partner, partner.prefix + INDEX_NAME);
    const damaged = Object.entries(images.stored).filter(([, item]) =>
      unreadable.includes(uploadName(item)),
    );
    await images.removeAll(
      this.round,
      damaged.map(([id]) => id),
    );
    if (replica && merges) await replicator.pullPeer(partner, replica);
  }

  /** A replaced phone that was mid-sync may have overwritten the index, so it is checked while the partner is behind. */
  async pullOwn(merges = true): Promise<void> {
    const { replicator, state } = this;
    const { replica } = this.options;
    const { own, peer } = state.now;
    const isInDoubt = !state.isVerified || (peer !== null && !replicator.peerHas(own.digest));
    if (!own.item || (isInDoubt && this.extra.lifecycle.isOnScreen()))
      await replicator.verifyOwnIndex();
    if (replica && merges) await replicator.pullOwn(replica);
  }

  /** `leave` gives the notice to publish, once it is told whether the partner has everything. */
  async publish(source: Source, leave?: (partnerHasAll: boolean) => LeaveNotice): Promise<void> {
    const { dispatch, replicator } = this;
    const { partner } = this.folders;
    const { replica, thread, isBackedUp = () => false } = this.options;
    // Read first, so that the chunks are sure to hold each entry's change.
    const entries = replica
      ? (await dispatch(readOutbox(replica.storage))).filter((entry) => isEntryOf(thread, entry))
      : [];
    const chunks = await source.chunks();
    const digest = await replicator.digestOf(chunks);
    const unoffered = this.owedImages(chunks, digest).filter(({ id }) => !this.images.stored[id]);
    const missing = new Set((await replica?.missingImages())?.map(({ id }) => id));
    const wants = [...missing].filter((id) => !isBackedUp(id));
    if (partner) replicator.pruneUnreadable(wants.map((id) => imageItem(partner, id)));

    const confirmed = replicator.peerHas(digest)
      ? entries
      : entries
          .slice(0, entries.findLastIndex(({ publishedIn }) => replicator.peerHas(publishedIn)) + 1)
          .filter(({ publishedIn }) => publishedIn);
    await this.settle(
      confirmed.filter(({ id }) => !this.partnersHeader?.wants.includes(id)),
      null,
    );

    const header: SharedHeader = {
      offers: this.images.stored,
      wants,
      isBackedUp: imagesOf(chunks).every(({ id }) => isBackedUp(id) || missing.has(id)),
      left: leave?.(replicator.peerHas(digest)),
    };
    if (await replicator.publish(chunks, header)) this.extra.relay.send({ type: "changed" });
    const offered = entries.filter(
      (entry) => !entry.publishedIn && !unoffered.some(({ id }) => id === entry.id),
    );
    await this.settle(offered, { publishedIn: digest });
  }

  async exchangeImages(source: Source): Promise<void> {
    const { images } = this.state.now;
    const isAwaitingAny = Object.keys(this.partnersHeader?.offers ?? {}).length > 0;
    await eachDespiteFailure(
      () => this.releaseImages(source),
      () => this.transferImages(source),
      () => (isAwaitingAny || images !== this.images.stored) && this.publish(source),
    );
  }

  /** Fetches what the partner offers and this phone lacks, and offers what they lack. */
  async transferImages(source: Source): Promise<void> {
    const { round, replicator, images } = this;
    const { partner } = this.folders;
    const { replica } = this.options;
    const offers = Object.entries(this.partnersHeader?.offers ?? {}).filter(([, item]) =>
      replicator.isWorthTrying(item),
    );
    const onUnreadable = (_: string, item: ItemRef): void =>
      replicator.noteUnreadable(uploadName(item));
    const chunks = await source.chunks();
    const owed = this.owedImages(chunks, await replicator.digestOf(chunks));
    await eachDespiteFailure(
      () =>
        partner &&
        replica &&
        images.downloadAll(round, partner, Object.fromEntries(offers), replica, onUnreadable),
      () => images.uploadAll(round, owed, source),
    );
  }

  /** An image leaves once both phones and one private space hold it, or it has been deleted. */
  async releaseImages(source: Source): Promise<void> {
    // Read first, since a note's own delivery can add an offer at any time.
    const offered = Object.keys(this.images.stored);
    if (offered.length === 0) return;
    const used = new Set(imagesOf(await source.chunks()).map(({ id }) => id));
    const held = new Set(this.state.now.peerImages);
    const isSafe = (id: string): boolean =>
      held.has(id) && Boolean(this.options.isBackedUp?.(id) || this.partnersHeader?.isBackedUp);
    await this.images.removeAll(
      this.round,
      offered.filter((id) => !used.has(id) || isSafe(id)),
    );
  }

  /** The partner holds an image if they are known to have its record or note, and don't ask for it. */
  private owedImages(chunks: readonly Chunk[], digest: string): ImageRef[] {
    const { state, replicator } = this;
    const [theirs, hasAll] = [entriesOf(state.now.peer ?? NO_INDEX), replicator.peerHas(digest)];
    const [held, wanted] = [new Set(state.now.peerImages), new Set(this.partnersHeader?.wants)];
    const [peerImages, owed]: [string[], ImageRef[]] = [[], []];
    for (const { name, digest: own, images } of chunks) {
      const hasRows = hasAll || theirs[name]?.digest === own;
      for (const image of images) {
        if ((hasRows || held.has(image.id)) && !wanted.has(image.id)) peerImages.push(image.id);
        else owed.push(image);
      }
    }
    state.set({ peerImages });
    return owed;
  }

  private async settle(
    entries: readonly OutboxEntry[],
    change: Partial<OutboxEntry> | null,
  ): Promise<void> {
    const { replica } = this.options;
    if (replica && entries.length > 0)
      await this.dispatch(
        updateEntries(
          replica.storage,
          entries.map(({ id }) => id),
          change,
        ),
      );
  }

  private async adopt(item: CloudItem | null): Promise<never> {
    const read = (): ReturnType<typeof readIndex<SharedHeader>> | null =>
      item && readIndex(this.folders.own, item, SHARED_INDEX);
    const found = await unlessDamaged(read, this.round.onSkipped);
    if (found?.header.left) await this.options.onOwnLeave?.();
    // So that no index is published without the images that are already on offer.
    this.images.takeFrom(await this.folders.own.list());
    await this.replicator.adopt(found?.index ?? { ...NO_INDEX, item });
    throw new SyncInterrupted();
  }
}
