import type { Bytes } from "@/domain/bytes";
import { DamagedData, NewerFormat } from "@/domain/envelope";
import type { CloudStore, Space } from "@/services/CloudStore";

import { type CloudFolder, type FolderItem, UNCHANGING } from "./CloudFolder";
import { eachDespiteFullCloud } from "./eachDespiteFailure";

/** One writer's items: those in `space` whose names begin with the author and a dot. */
export interface Side {
  space: Space;
  author: string;
}

export interface Wrapping {
  /** Changes when everything must be written again. */
  edition: string;
  close(bytes: Bytes, name: string, key?: string): Promise<Bytes>;
  /** Null for an item to pass over. Throws `DamagedData` for one that won't open. */
  open(bytes: Bytes, name: string, author: string, key?: string): Promise<Bytes | null>;
}

export interface Place {
  /** Tells this space from one that the phone knew before. */
  id: string;
  own: Side;
  partner: Side | null;
  wrapping: Wrapping;
}

/** By cloud name, the version that this phone last took or wrote, and the edition it wrote. */
export type Progress = Record<string, readonly [version: string, edition?: string]>;

export interface Visit {
  cloud: CloudStore;
  progress: Progress;
  /** Throws once the counter or the partner is no longer the one that the visit began with. */
  assertCurrent(): void;
  onSkipped(error: Error): void;
}

interface Listed extends FolderItem {
  side: Side;
  version: string;
}

export class OpenFolder implements CloudFolder {
  wroteSomething = false;
  skippedSomething = false;
  /** Everyone who had an item here when the sync began. */
  readonly authors = new Set<string>();
  private readonly listed = new Map<string, Listed>();
  private readonly ownFromNewerRelease = new Set<string>();

  private constructor(
    private readonly place: Place,
    private readonly visit: Visit,
  ) {}

  static async at(place: Place, visit: Visit): Promise<OpenFolder> {
    const folder = new OpenFolder(place, visit);
    await Promise.all([folder.list(place.own), place.partner && folder.list(place.partner)]);
    visit.assertCurrent();
    for (const name of Object.keys(visit.progress)) {
      if (!folder.listed.has(name)) delete visit.progress[name];
    }
    return folder;
  }

  items(prefix: string): Listed[] {
    return [...this.listed.values()].filter(({ name }) => name.startsWith(prefix));
  }

  takeChanged(
    prefix: string,
    take: (bytes: Bytes, item: FolderItem) => Promise<void>,
  ): Promise<void> {
    const { progress } = this.visit;
    const takeIfChanged = async (item: Listed): Promise<void> => {
      const name = cloudName(item.side, item.name);
      if (progress[name]?.[0] === item.version) return;
      const bytes = await this.read(item);
      if (bytes) await take(bytes, item);
      progress[name] = [item.version];
    };
    return eachDespiteFullCloud(
      this.items(prefix)
        .sort((a, b) => (a.name < b.name ? -1 : 1))
        .map((item) => () => this.unlessBad(item, () => takeIfChanged(item))),
    );
  }

  async fetch(name: string, key?: string): Promise<Bytes | null> {
    for (const side of [this.place.partner, this.place.own]) {
      const item = side && this.listed.get(cloudName(side, name));
      const bytes = item && (await this.unlessBad(item, () => this.read(item, key)));
      if (bytes) return bytes;
    }
    return null;
  }

  async publish(
    name: string,
    edition: string,
    produce: () => Promise<Bytes | null>,
    key?: string,
  ): Promise<void> {
    const { own, wrapping } = this.place;
    const { cloud, progress } = this.visit;
    const fullName = cloudName(own, name);
    const fullEdition = `${wrapping.edition}:${edition}`;

    const inCloud = this.listed.get(fullName);
    const [knownVersion, knownEdition] = progress[fullName] ?? [];
    const isCurrent = inCloud?.version === knownVersion && knownEdition === fullEdition;
    if (inCloud && (isCurrent || edition === UNCHANGING)) return;
    if (this.ownFromNewerRelease.has(name)) return;

    const bytes = await produce();
    if (!bytes) return;
    const closed = await wrapping.close(bytes, name, key);
    this.visit.assertCurrent();
    const version = await cloud.put(own.space, fullName, closed);
    this.wroteSomething = true;
    this.listed.set(fullName, { name, fromPartner: false, side: own, version });
    if (edition !== UNCHANGING) progress[fullName] = [version, fullEdition];
    this.visit.assertCurrent();
  }

  async remove(name: string): Promise<void> {
    const fullName = cloudName(this.place.own, name);
    if (!this.listed.has(fullName)) return;
    this.visit.assertCurrent();
    await this.visit.cloud.remove(this.place.own.space, fullName);
    this.listed.delete(fullName);
  }

  private async list(side: Side): Promise<void> {
    const prefix = cloudName(side, "");
    const fromPartner = side !== this.place.own;
    for (const { name, version } of await this.visit.cloud.list(side.space)) {
      this.authors.add(name.slice(0, name.indexOf(".")));
      if (!name.startsWith(prefix)) continue;
      this.listed.set(name, { name: name.slice(prefix.length), fromPartner, side, version });
    }
  }

  private async read({ side, name }: Listed, key?: string): Promise<Bytes | null> {
    const closed = await this.visit.cloud.get(side.space, cloudName(side, name));
    const bytes = closed && (await this.place.wrapping.open(closed, name, side.author, key));
    this.visit.assertCurrent();
    return bytes;
  }

  private async unlessBad<Result>(
    item: Listed,
    attempt: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof DamagedData || error instanceof NewerFormat)) throw error;
      if (error instanceof NewerFormat && !item.fromPartner)
        this.ownFromNewerRelease.add(item.name);
      this.skippedSomething = true;
      this.visit.onSkipped(error);
      return null;
    }
  }
}

export function cloudName({ author }: Pick<Side, "author">, name: string): string {
  return `${author}.${name}`;
}
