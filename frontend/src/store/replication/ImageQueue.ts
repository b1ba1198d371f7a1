import type { Bytes } from "@/domain/bytes";
import { unlessDamaged } from "@/domain/envelope";
import { type ItemRef, refOf } from "@/domain/sync/cloudIndex";
import type { ImageRef } from "@/domain/sync/image";

import type { CloudFolder } from "./CloudFolder";
import type { Replica, Source } from "./Replica";
import type { ReplicationState } from "./ReplicationState";
import { inBatches, type Round, SyncInterrupted } from "./Round";
import { memoize } from "../memoize";

/** A sync and a note's own delivery may want the same upload. */
const uploadsUnderWay = memoize(
  (_: ReplicationState) => new Map<string, Promise<ItemRef | null>>(),
);

const newestFirst = (a: ImageRef, b: ImageRef): number =>
  Number(!a.isUrgent) - Number(!b.isUrgent) || (a.stamp < b.stamp ? 1 : -1);

export function imageItem({ prefix }: CloudFolder, imageId: string): ItemRef {
  return { name: `${prefix}image_${imageId}` };
}

/** Moves one writer's images to and from a space, a few at a time. What is left is found anew each time. */
export class ImageQueue {
  constructor(
    private readonly state: ReplicationState,
    private readonly folder: CloudFolder,
  ) {}

  /** Those that this writer has in the space, by id. */
  get stored(): Readonly<Record<string, ItemRef>> {
    return this.state.now.images;
  }

  /** Null if the phone doesn't have the image. */
  upload(image: ImageRef, read: () => Promise<Bytes | null>): Promise<ItemRef | null> {
    const { state, folder } = this;
    const put = async (): Promise<ItemRef | null> => {
      const bytes = !this.stored[image.id] && (await read());
      if (!bytes) return this.stored[image.id] ?? null;
      return state.writing(async () => {
        const item = refOf(await folder.put(imageItem(folder, image.id), bytes, image.key));
        state.set({ images: { ...this.stored, [image.id]: item } });
        return item;
      });
    };
    const underWay = uploadsUnderWay(state);
    const upload = underWay.get(image.id) ?? put().finally(() => underWay.delete(image.id));
    underWay.set(image.id, upload);
    return upload;
  }

  /** One goes first, so that a cloud with no room costs a single refused upload. */
  async uploadAll(round: Round, images: readonly ImageRef[], source: Source): Promise<void> {
    const lacking = images.filter(({ id }) => !this.stored[id]).sort(newestFirst);
    for (const part of [lacking.slice(0, 1), lacking.slice(1)])
      await this.each(round, part, (image) => this.upload(image, () => source.readImage(image)));
  }

  removeAll(round: Round, ids: readonly string[]): Promise<void> {
    return this.each(round, ids, async (id) => {
      const item = this.stored[id];
      if (item) await this.state.writing(() => this.folder.remove(item));
      this.forget(id);
    });
  }

  forget(id: string): void {
    const { [id]: _, ...images } = this.stored;
    this.state.set({ images });
  }

  /** Takes a list of the folder as the truth about its images, and gives back every other item. */
  takeFrom(items: readonly ItemRef[], otherIdIn?: (name: string) => string | undefined): ItemRef[] {
    const images: Record<string, ItemRef> = {};
    const others = items.filter((item) => {
      const id = /^image_(.+)$/.exec(this.folder.bare(item.name))?.[1] ?? otherIdIn?.(item.name);
      const known = id ? this.stored[id] : undefined;
      const isSecondCopy =
        known && known.id !== item.id && items.some((each) => each.id === known.id);
      if (!id || images[id] || isSecondCopy) return true;
      images[id] = refOf(item);
      return false;
    });
    this.state.set({ images });
    return others;
  }

  /** Fetches the images that the phone lacks and `items` names. `onUnreadable` hears of each that wouldn't do. */
  async downloadAll(
    round: Round,
    from: CloudFolder,
    items: Readonly<Record<string, ItemRef>>,
    replica: Replica,
    onUnreadable: (id: string, item: ItemRef) => void,
  ): Promise<void> {
    const missing = Object.keys(items).length > 0 ? await replica.missingImages() : [];
    const available = missing.sort(newestFirst).flatMap((image) => {
      const item = items[image.id];
      return item ? { image, item } : [];
    });
    await this.each(round, available, async ({ image, item }) => {
      const download = async (): Promise<boolean> => {
        const bytes = await from.get(item, image.key);
        if (bytes) await replica.writeImage(image, bytes);
        return bytes !== null;
      };
      if (!(await unlessDamaged(download, (error) => round.onSkipped(error))))
        onUnreadable(image.id, item);
    });
  }

  private async each<Item>(
    round: Round,
    items: readonly Item[],
    job: (item: Item) => Promise<unknown>,
  ): Promise<void> {
    const onProgress: Round["onProgress"] = (done, total) => {
      if (done > 0 && round.isAwaited()) throw new SyncInterrupted();
      return round.onProgress(done, total);
    };
    if (items.length === 0) return;
    await inBatches({ ...round, onProgress }, items, job).finally(() => this.state.settle());
  }
}
