import { DamagedData, objectFormat, pack, unlessDamaged, unpack } from "@/domain/envelope";
import { isStamp, type Stamp, ZERO_STAMP } from "@/domain/records/stamp";
import { type Catalog, PRIVATE_INDEX } from "@/domain/sync/catalog";
import type { ItemRef } from "@/domain/sync/cloudIndex";
import type { CloudItem } from "@/services/CloudStore";

import { findFormat1Copy, type Format1Copy } from "../migrations/privateSpace";
import { CloudFolder } from "../replication/CloudFolder";
import { readIndex } from "../replication/pull";
import { entriesOf, type KnownIndex, NO_INDEX } from "../replication/ReplicationState";
import type { Round } from "../replication/Round";

/** What a private space holds, as the last active device left it. */
export interface CloudCopy {
  writer: Stamp;
  /** Changes whenever the catalog does. */
  version: string;
  catalog: Catalog;
  index: KnownIndex;
  format1?: Format1Copy;
}

/** The item that names the active device. It is written only on a takeover. */
export const MARKER_NAME = "active-device";

const MARKER = objectFormat<{ writer: Stamp }>(2, ({ writer }) => isStamp(writer));
const INDEX = "index_";

/** Each takeover has an index of its own, so a replaced phone that is still mid-sync overwrites nothing. */
export const indexNameOf = (writer: Stamp): string => INDEX + writer;

export const isIndex = ({ name }: ItemRef): boolean => name.startsWith(INDEX);

/** The cloud account guards this space. Its keys could only be kept beside it, so nothing is sealed. */
export const privateFolder = ({ cloud }: Pick<Round, "cloud">): CloudFolder =>
  new CloudFolder(cloud, "private");

/** Null if the marker is missing or damaged. */
export function writerIn(round: Round, marker: ItemRef | null): Promise<Stamp | null> {
  return unlessDamaged(async () => {
    const bytes = marker && (await privateFolder(round).get(marker));
    return bytes && unpack(bytes, MARKER).writer;
  }, round.onSkipped);
}

/** A phone can have taken over, and never have written an index. */
export async function lastWriterOf(round: Round, copy: CloudCopy | null): Promise<Stamp> {
  return copy?.writer ?? (await writerIn(round, { name: MARKER_NAME })) ?? ZERO_STAMP;
}

export function writeMarker(round: Round, writer: Stamp, old: ItemRef | null): Promise<CloudItem> {
  return privateFolder(round).put(old ?? { name: MARKER_NAME }, pack({ writer }, MARKER));
}

/** Null if the space holds no copy. Throws `DamagedData` if it holds one that can't be read. */
export async function findCloudCopy(round: Round): Promise<CloudCopy | null> {
  const folder = privateFolder(round);
  const writer = await writerIn(round, { name: MARKER_NAME });
  const index = writer && (await folder.stat({ name: indexNameOf(writer) }));
  const copy = await cloudCopyAmong(round, index ? [index] : await folder.list());
  return copy && { ...copy, writer: writer && writer > copy.writer ? writer : copy.writer };
}

/** An index whose write was under way when its owner emptied the space names chunks that have gone. */
export async function holdsWholeCopy(round: Round): Promise<boolean> {
  const items = await privateFolder(round).list();
  if (!items.some(isIndex)) return false;
  const names = new Set(items.map(({ name }) => name));
  const copy = await unlessDamaged(() => cloudCopyAmong(round, items), round.onSkipped);
  return (
    copy !== null &&
    Object.values(entriesOf(copy.index)).every(({ item }) => !item || names.has(item.name))
  );
}

export async function cloudCopyAmong(round: Round, items: CloudItem[]): Promise<CloudCopy | null> {
  const [item] = items
    .filter(isIndex)
    .sort((a, b) => (a.name < b.name ? 1 : a.name > b.name ? -1 : 0));
  if (!item) {
    const format1 = await findFormat1Copy(round, items);
    return (
      format1 && {
        format1,
        catalog: format1.catalog,
        writer: ZERO_STAMP,
        version: "1",
        index: NO_INDEX,
      }
    );
  }
  const found = await readIndex(privateFolder(round), item, PRIVATE_INDEX);
  if (!found) throw new DamagedData("The cloud's index has just gone");
  return {
    writer: item.name.slice(INDEX.length),
    version: item.version,
    catalog: found.header,
    index: found.index,
  };
}
