import type { Bytes } from "@/domain/bytes";
import { CloudError, type CloudItem } from "@/services/CloudStore";

import { fileAt, itemIdOf, type Linked, resourceKeyHeaders, type SharedFolder } from "./address";
import type { DriveClient } from "./DriveClient";
import { nullIfMissing } from "./DriveRefusal";
import {
  type Access,
  createFile,
  deleteFile,
  type DriveFile,
  FILES,
  listFiles,
  readMetadata,
  replaceFile,
} from "./files";

/** One folder's files. Drive knows them only by id, and lets two have the same name. */
export class DriveFolder {
  private readonly id: string;

  /** With no `shared` folder, it is the app's hidden one. */
  constructor(
    private readonly client: DriveClient,
    private readonly shared?: SharedFolder,
  ) {
    this.id = shared?.id ?? "appDataFolder";
  }

  /** Newest first. */
  async list(): Promise<CloudItem[]> {
    const query = {
      spaces: this.shared ? "drive" : "appDataFolder",
      q: `'${this.id}' in parents and trashed = false`,
    };
    const files = await listFiles(this.client, await this.access(), query).catch(nullIfMissing);
    // A list doesn't reliably tell an empty folder from one that is gone.
    if (!files?.length) await this.assertExists();
    if (!files) throw new CloudError("unreachable");

    const age = ({ modifiedTime, id }: DriveFile): string => modifiedTime + id;
    return files.sort((a, b) => (age(a) < age(b) ? 1 : -1)).map(itemOf);
  }

  /** If the file with this id has gone, another of its name may have taken its place. */
  async stat(name: string, id?: string): Promise<CloudItem | null> {
    const file = id ? await this.metadataOf(fileAt(id)) : null;
    // A search by name lags behind writes, and a list by parent doesn't.
    return file ? itemOf(file) : ((await this.list()).find((item) => item.name === name) ?? null);
  }

  async get(name: string, knownId?: string): Promise<Bytes | null> {
    const id = knownId ?? (await this.stat(name))?.id;
    if (!id) return null;
    const file = fileAt(id);
    const request = { url: `${FILES}/${file.id}`, params: { alt: "media" } };
    return this.client.bytes({ ...request, ...(await this.access(file)) }).catch(nullIfMissing);
  }

  async put(name: string, bytes: Bytes, id?: string): Promise<CloudItem> {
    const file =
      (id ? await replaceFile(this.client, fileAt(id).id, bytes).catch(nullIfMissing) : null) ??
      (await createFile(this.client, { name, parents: [this.id] }, bytes).catch(nullIfMissing));
    if (file && !file.trashed) return itemOf(file);

    await this.assertExists();
    // The user has put this one file in the bin, where the partner can't see it.
    if (file) return this.put(name, bytes);
    throw new CloudError((await this.isOwn()) ? "unreachable" : "gone");
  }

  async remove(name: string, id?: string): Promise<void> {
    const items = id ? [{ id }] : (await this.list()).filter((item) => item.name === name);
    // Oldest first, so that a removal that is cut short uncovers nothing stale.
    for (const item of items.reverse()) await deleteFile(this.client, fileAt(item.id ?? "").id);
  }

  async assertExists(): Promise<void> {
    if (this.shared && !(await this.metadataOf(this.shared))) throw new CloudError("gone");
  }

  private async metadataOf(linked: Linked): Promise<DriveFile | null> {
    const file = await readMetadata(this.client, await this.access(linked), linked.id);
    return file && !file.trashed ? file : null;
  }

  private async access(...files: Linked[]): Promise<Access> {
    if (!this.shared || (await this.isOwn())) return {};
    return { anonymous: true, headers: resourceKeyHeaders([...new Set([this.shared, ...files])]) };
  }

  private async isOwn(): Promise<boolean> {
    return !this.shared || this.shared.owner === (await this.client.account());
  }
}

/** Drive's own `version` also moves for its housekeeping, which would look like another's write. */
function itemOf(file: DriveFile): CloudItem {
  return { name: file.name, id: itemIdOf(file), version: file.md5Checksum };
}
