import type { Bytes } from "@/domain/bytes";
import { CloudError, type CloudItem } from "@/services/CloudStore";

import { type Linked, resourceKeyHeaders, type SharedFolder } from "./address";
import type { DriveClient } from "./DriveClient";
import { nullIfMade, nullIfMissing } from "./DriveRefusal";
import {
  type Access,
  createFile,
  deleteFile,
  type DriveFile,
  type DriveSpace,
  FILES,
  replaceFile,
  reserveIds,
  searchFiles,
} from "./files";

const IDS_AT_A_TIME = 20;

/**
 * One folder's files, by name. Drive knows files only by id and lets them share a name, so the
 * newest of a name counts, and the others go when it is next written or removed.
 */
export class DriveFolder {
  /** Newest first. */
  private copies = new Map<string, DriveFile[]>();
  private wasListed = false;
  private spareIds: string[] = [];
  private readonly id: string;
  private readonly space: DriveSpace;

  /** With no `shared` folder, it is the app's hidden one. */
  constructor(
    private readonly client: DriveClient,
    private readonly shared?: SharedFolder,
  ) {
    this.id = shared?.id ?? "appDataFolder";
    this.space = shared ? "drive" : "appDataFolder";
  }

  async list(): Promise<CloudItem[]> {
    const files = await this.search();
    this.copies = new Map();
    this.wasListed = true;
    for (const file of files) {
      this.copies.set(file.name, [...(this.copies.get(file.name) ?? []), file]);
    }
    return files
      .filter((file) => file === this.copies.get(file.name)?.[0])
      .map((file) => ({ name: file.name, version: versionOf(file) }));
  }

  async get(name: string): Promise<Bytes | null> {
    const remembered = await this.download(this.copies.get(name) ?? []);
    return remembered ?? this.download(await this.lookUp(name));
  }

  async put(name: string, bytes: Bytes): Promise<string> {
    const [newest, ...older] =
      this.copies.get(name) ?? (this.wasListed ? [] : await this.lookUp(name));
    const replaced =
      newest && (await replaceFile(this.client, newest.id, bytes).catch(nullIfMissing));
    const file = replaced ?? (await this.create(name, bytes).catch(nullIfMissing));
    if (!file) {
      await this.assertExists();
      throw new CloudError((await this.isOwn()) ? "unreachable" : "gone");
    }
    for (const { id } of older) await deleteFile(this.client, id);
    this.copies.set(name, [file]);
    return versionOf(file);
  }

  async remove(name: string): Promise<void> {
    const copies = this.copies.get(name) ?? (await this.lookUp(name));
    // Oldest first, so that a removal that is cut short uncovers nothing stale.
    for (const { id } of [...copies].reverse()) await deleteFile(this.client, id);
    this.copies.delete(name);
  }

  async assertExists(): Promise<void> {
    if (!this.shared) return;
    const request = { url: `${FILES}/${this.id}`, params: { fields: "trashed" } };
    const folder = await this.client
      .json<{ trashed: boolean }>({ ...request, ...(await this.access()) })
      .catch(nullIfMissing);
    if (!folder || folder.trashed) throw new CloudError("gone");
  }

  private async create(name: string, bytes: Bytes): Promise<DriveFile> {
    const id = await this.newId();
    const made = await createFile(this.client, { id, name, parents: [this.id] }, bytes).catch(
      nullIfMade,
    );
    return made ?? replaceFile(this.client, id, bytes);
  }

  private async newId(): Promise<string> {
    const spare = this.spareIds.pop();
    if (spare) return spare;
    const [id, ...rest] = await reserveIds(this.client, this.space, IDS_AT_A_TIME);
    this.spareIds = rest;
    return id;
  }

  private async download([file]: DriveFile[]): Promise<Bytes | null> {
    if (!file) return null;
    const request = { url: `${FILES}/${file.id}`, params: { alt: "media" } };
    return this.client.bytes({ ...request, ...(await this.access(file)) }).catch(nullIfMissing);
  }

  private async lookUp(name: string): Promise<DriveFile[]> {
    const files = await this.search(`name = '${name.replace(/['\\]/g, "\\$&")}'`);
    if (files.length > 0) this.copies.set(name, files);
    else this.copies.delete(name);
    return files;
  }

  private async search(...terms: string[]): Promise<DriveFile[]> {
    const q = [`'${this.id}' in parents`, "trashed = false", ...terms].join(" and ");
    const search = { spaces: this.space, q };
    const files = await searchFiles(this.client, await this.access(), search).catch(nullIfMissing);
    // A search doesn't reliably tell an empty folder from one that is gone.
    if (!files?.length) await this.assertExists();
    if (!files) throw new CloudError("unreachable");
    const age = ({ modifiedTime, id }: DriveFile): string => modifiedTime + id;
    return files.sort((a, b) => (age(a) < age(b) ? 1 : -1));
  }

  private async access(...files: Linked[]): Promise<Access> {
    if (!this.shared || (await this.isOwn())) return {};
    return { anonymous: true, headers: resourceKeyHeaders([this.shared, ...files]) };
  }

  private async isOwn(): Promise<boolean> {
    return !this.shared || this.shared.owner === (await this.client.account());
  }
}

/** Drive's own `version` also moves for its housekeeping, which would have sync write all again. */
function versionOf(file: DriveFile): string {
  return file.md5Checksum;
}
