import { unlessDamaged } from "@/domain/envelope";
import type { Keyring } from "@/domain/sharing/pairingState";
import { type ActiveDevice, type Claim, mayWrite } from "@/domain/sync/activeDevice";
import { type Catalog, type CatalogEntry, PRIVATE_INDEX } from "@/domain/sync/catalog";
import type { ItemRef } from "@/domain/sync/cloudIndex";
import { msg } from "@/locales";
import { CloudError, type CloudItem } from "@/services/CloudStore";

import { confirmActive, recordClaim, resign } from "./activeDevice";
import { adoptCatalog } from "./adoptCatalog";
import { cloudCopyAmong, indexNameOf, MARKER_NAME, privateFolder } from "./cloudCopy";
import { eachDespiteFailure } from "./eachDespiteFailure";
import { privateReplica } from "./privateReplica";
import { summarizeCopy } from "../counters/copies";
import { type CounterReplica, replicaOf } from "../counters/CounterReplica";
import { format1ImageId, retireFormat1 } from "../migrations/privateSpace";
import { selectFreeMediaNotes } from "../notes/slice";
import { readOutbox } from "../notes/storage/outbox";
import { reportFailure } from "../notices/thunks";
import { setDeviceRole } from "../records/root";
import { selectDeviceRole, selectRoot } from "../records/selectors";
import { ImageQueue } from "../replication/ImageQueue";
import { readIndex } from "../replication/pull";
import { imagesOf } from "../replication/Replica";
import { NO_INDEX, ReplicationState } from "../replication/ReplicationState";
import { Replicator } from "../replication/Replicator";
import { inBatches, type Round, SyncInterrupted } from "../replication/Round";
import { changeKeyring } from "../sharing/keyring";
import { selectHasLostKeys, selectKeyring } from "../sharing/selectors";
import { storageOf } from "../storage/CounterStorage";
import { copiesIn, type Identity } from "../storage/root";
import type { Dispatch, Extra, State, Thunk } from "../types";

const PARTLY_READ = msg(
  "Part of your cloud's copy couldn't be read. A backup from your other phone can bring it back.",
);

export const privateStorageId = ({ writer }: Claim | ActiveDevice): string => `private-${writer}`;

/** Whether a restore has yet to bring some of this copy from the private space. */
export function isStillRestoring(copyId: string): Thunk<Promise<boolean>> {
  return async (_, getState, extra) => {
    const device = selectDeviceRole(getState());
    if (!mayWrite(device)) return false;
    if (device.role === "claiming" && !device.hasInherited) return device.reason === "restore";
    const { now } = await ReplicationState.of(storageOf(extra, privateStorageId(device)));
    return now.own.unmerged.some((name) => name.startsWith(`${copyId}/`));
  };
}

/** This person's own cloud, for one round. It keeps every copy of a counter, and the keyring. */
export class PrivateSpace {
  private readonly replicator: Replicator<Catalog>;
  private readonly images: ImageQueue;

  private constructor(
    private readonly dispatch: Dispatch,
    private readonly getState: () => State,
    extra: Extra,
    private readonly round: Round,
    private readonly state: ReplicationState,
    private device: Claim | ActiveDevice,
  ) {
    const folder = privateFolder(round);
    this.images = new ImageQueue(state, folder);
    this.replicator = new Replicator(extra, {
      round: { ...round, onSkipped: (error) => dispatch(reportFailure(error, PARTLY_READ)) },
      state,
      folder,
      indexName: indexNameOf(device.writer),
      format: PRIVATE_INDEX,
      onOwnIndexChanged: (item) => this.onIndexChanged(item),
      discard: (items, isSweep) => this.discard(items, isSweep),
    });
  }

  /** Confirms or finishes this phone's takeover, and merges whatever the space has that the phone lacks. */
  static open(round: Round, device: Claim | ActiveDevice): Thunk<Promise<PrivateSpace>> {
    return async (dispatch, getState, extra) => {
      const state = await ReplicationState.of(storageOf(extra, privateStorageId(device)));
      const space = new PrivateSpace(dispatch, getState, extra, round, state, device);
      await (device.role === "claiming" ? space.takeOver(device) : dispatch(confirmActive(round)));

      const isFirstLook = !state.isVerified && state.now.own.item !== null;
      if (isFirstLook && selectHasLostKeys(getState())) await space.recoverKeyring();
      if (isFirstLook && extra.lifecycle.isOnScreen()) await space.replicator.verifyOwnIndex();
      await space.replicator.pullOwn(dispatch(privateReplica(space.copies)));
      return space;
    };
  }

  hasImage = (id: string): boolean => id in this.images.stored;

  /** Gives the keyring that the cloud now holds. */
  async publish(): Promise<Keyring> {
    const { dispatch, device, state } = this;
    if (device.role === "claiming") throw new CloudError("full");
    if (device.replaces && !state.now.own.item) await this.uploadImages();

    const replica = dispatch(privateReplica(this.copies));
    const chunks = await replica.chunks();
    // A page can have been found damaged since the round began, and must not replace the good one.
    await this.replicator.pullOwn(replica);
    const { identity, earlier } = selectRoot(this.getState());
    const catalog: Catalog = {
      current: identity && (await this.entryOf(identity)),
      earlier: await Promise.all(earlier.map((copy) => this.entryOf(copy))),
      keyring: selectKeyring(this.getState()),
      freeMediaNotes: selectFreeMediaNotes(this.getState()),
    };
    await this.replicator.publish(chunks, catalog);
    return catalog.keyring;
  }

  /** For just before a step at the server that can't be undone: any phone that takes over will know of it. */
  async publishAsActive(): Promise<Keyring> {
    const keyring = await this.publish();
    await this.dispatch(confirmActive(this.round));
    return keyring;
  }

  transferImages(): Promise<void> {
    const { round, images } = this;
    const download = async (): Promise<void> => {
      for (const replica of this.replicas) {
        await images.downloadAll(round, privateFolder(round), images.stored, replica, (id) =>
          images.forget(id),
        );
      }
    };
    // Removing comes before uploading, since it may be what makes room.
    return eachDespiteFailure(
      download,
      () => this.removeUnusedImages(),
      () => this.uploadImages(),
    );
  }

  private get copies(): Identity[] {
    return copiesIn(selectRoot(this.getState()));
  }

  private get replicas(): CounterReplica[] {
    return this.copies.map(({ storageId }) => this.dispatch(replicaOf(storageId)));
  }

  private async entryOf(copy: Identity): Promise<CatalogEntry> {
    const { storageId, ...ids } = copy;
    const outbox = await this.dispatch(readOutbox(this.dispatch(replicaOf(storageId)).storage));
    const undelivered = outbox.flatMap(({ change, note, partner }) =>
      change === "note" ? { note, partner } : [],
    );
    return { ...ids, summary: await this.dispatch(summarizeCopy(copy)), undelivered };
  }

  private async uploadImages(): Promise<void> {
    if (this.device.role === "claiming") return;
    for (const replica of this.replicas)
      await this.images.uploadAll(this.round, imagesOf(await replica.chunks()), replica);
  }

  private async removeUnusedImages(): Promise<void> {
    const used = new Set(
      imagesOf(await this.dispatch(privateReplica(this.copies)).chunks()).map(({ id }) => id),
    );
    const unused = Object.keys(this.images.stored).filter((id) => !used.has(id));
    if (unused.length === 0) return;
    await this.dispatch(confirmActive(this.round));
    await this.images.removeAll(this.round, unused);
  }

  /**
   * The last phone's index is read after the marker is written, and that phone reads the marker before
   * it removes anything. So whichever comes first, nothing goes that the inherited index names.
   */
  private async takeOver(claim: Claim): Promise<void> {
    const { dispatch, round } = this;
    const { writer, deviceId, reason } = claim;
    const marker = await dispatch(recordClaim(round, claim));
    if (!marker && claim.hasInherited) return;

    const items = reason === "replace" ? [] : await privateFolder(round).list();
    const copy = await cloudCopyAmong(round, items);
    if (!copy && reason === "restore") await dispatch(resign(round, "copy_gone"));
    if (copy && copy.writer > writer) await dispatch(resign(round, "replaced"));
    if (copy && reason !== "upgrade" && copy.version !== claim.adopted)
      await dispatch(adoptCatalog(round, copy, claim));

    const format1Copy = this.copies.find(({ copyId }) => copyId === copy?.catalog.current?.copyId);
    if (marker) await copy?.format1?.stopOlderPhones();
    if (copy?.format1 && format1Copy) {
      await dispatch(copy.format1.mergeRecordsInto(format1Copy.storageId));
      await dispatch(copy.format1.mergeNotesInto(format1Copy.storageId));
    }
    this.images.takeFrom(items, format1ImageId);
    await this.replicator.adopt({ ...(copy?.index ?? NO_INDEX), item: null });

    this.device = marker
      ? { role: "active", writer, deviceId, marker, replaces: reason === "replace" }
      : { ...claim, adopted: copy?.version ?? null, hasInherited: true };
    await dispatch(setDeviceRole(round.account, this.device));
  }

  private async onIndexChanged(item: CloudItem | null): Promise<void> {
    const { state } = this;
    // This phone's own write landed, though it never heard so.
    if (item && state.needsSweep)
      return state.set({ own: { ...state.now.own, item, published: null } });
    // The phone has been restored from a backup of its own, and what it remembers is out of date.
    if (item && (await this.readCatalog(item)))
      return this.dispatch(resign(this.round, "replaced"));
    await this.replicator.adopt({ ...NO_INDEX, item });
    throw new SyncInterrupted();
  }

  private async recoverKeyring(): Promise<void> {
    const { item } = this.state.now.own;
    const catalog = item && (await this.readCatalog(item));
    if (catalog)
      await this.dispatch(changeKeyring(({ tasks }) => (tasks.length > 0 ? {} : catalog.keyring)));
  }

  private readCatalog(item: CloudItem): Promise<Catalog | null> {
    const read = async (): Promise<Catalog | null> =>
      (await readIndex(privateFolder(this.round), item, PRIVATE_INDEX, this.state.now.own))
        ?.header ?? null;
    return unlessDamaged(read, this.round.onSkipped);
  }

  private async discard(items: ItemRef[], isSweep: boolean): Promise<void> {
    const { round, device } = this;
    const isMarker = ({ name, id }: ItemRef): boolean =>
      name === MARKER_NAME && (device.role !== "active" || id === device.marker.id);
    const unused = (isSweep ? this.images.takeFrom(items, format1ImageId) : items).filter(
      (item) => !isMarker(item),
    );
    if (unused.length === 0) return;
    await this.dispatch(confirmActive(round));
    await inBatches(round, await retireFormat1(round, unused), (item) =>
      privateFolder(round).remove(item),
    );
  }
}
