import { createHash, randomBytes } from "node:crypto";

import { DriveFault } from "./DriveFault";

const SCOPE_FOR = {
  drive: "https://www.googleapis.com/auth/drive.file",
  appDataFolder: "https://www.googleapis.com/auth/drive.appdata",
};

export type Space = keyof typeof SCOPE_FOR;

export interface Grant {
  account: string;
  scopes: string[];
}

export interface Caller {
  /** Null for a request that has only the API key. */
  grant: Grant | null;
  /** Each is `FILE_ID/KEY`. */
  resourceKeys: string[];
}

export interface NewFile {
  name: string;
  mimeType?: string;
  parents?: string[];
}

export interface StoredFile extends Required<NewFile> {
  id: string;
  owner: string;
  space: Space;
  madeByApp: boolean;
  openToLink: boolean;
  resourceKey: string;
  trashed: boolean;
  modifiedTime?: string;
  md5Checksum?: string;
  content?: Buffer;
}

const newId = (): string => randomBytes(24).toString("base64url");

/** Everyone's Google Drive, as far as SinceWe uses it, with the rules of who may see what. */
export class LoopbackDrive {
  readonly files = new Map<string, StoredFile>();
  /** By token. Clear it to have every token expire. */
  readonly grants = new Map<string, Grant>();
  readonly requests: string[] = [];
  /** Drive may send fewer files than were asked for. */
  longestPage = 1000;
  readonly fullAccounts = new Set<string>();
  /** What the requests so far have cost of the project's quota. */
  units = 0;
  /** How many more downloads by API key pass before Google takes them for a robot's. */
  downloadsByKeyLeft = Infinity;
  /** A work or school account's administrator can forbid links. */
  allowsLinks = true;
  /** May throw in place of a request, or of the answer to one that was carried out. */
  interfere?: (request: string, stage: "before" | "after") => void;
  private lastWrite = 0;

  issueToken(grant: Grant): string {
    const token = newId();
    this.grants.set(token, grant);
    return token;
  }

  permissionId({ grant }: Caller): string {
    if (!grant) throw new DriveFault(401, "required");
    return createHash("sha256").update(grant.account).digest().readBigUInt64BE().toString();
  }

  get(caller: Caller, id: string): StoredFile {
    const file = this.files.get(id);
    if (!file || !this.canSee(caller, file)) throw new DriveFault(404, "notFound");
    return file;
  }

  /** Like a search, it gives nothing for a folder that is missing or out of sight. */
  children(caller: Caller, space: Space, parentId: string): StoredFile[] {
    if (caller.grant || space === "appDataFolder") accountIn(space, caller);
    const parent = this.files.get(parentId);
    return [...this.files.values()].filter(
      (file) =>
        file.space === space &&
        file.parents.includes(parentId) &&
        this.canSee(caller, caller.grant ? file : (parent ?? file)),
    );
  }

  create(caller: Caller, metadata: NewFile, content?: Buffer): StoredFile {
    const id = newId();
    const { name, mimeType = "application/octet-stream" } = metadata;
    const [parent = "root"] = metadata.parents ?? [];
    const space = parent === "appDataFolder" ? parent : "drive";
    const owner = accountIn(space, caller);
    if (space === "drive" && parent !== "root") this.get(caller, parent);

    const facts = { madeByApp: true, openToLink: false, resourceKey: newId(), trashed: false };
    const file: StoredFile = { ...facts, id, name, mimeType, parents: [parent], owner, space };
    if (content) this.fill(file, content);
    this.files.set(id, file);
    return file;
  }

  update(caller: Caller, id: string, content: Buffer): StoredFile {
    const file = this.writable(caller, id);
    this.fill(file, content);
    return file;
  }

  openToLink(caller: Caller, id: string): void {
    const file = this.writable(caller, id);
    if (file.space !== "drive") throw new DriveFault(403, "notSupportedForAppDataFolderFiles");
    if (!this.allowsLinks) throw new DriveFault(400, "invalidSharingRequest");
    file.openToLink = true;
  }

  delete(caller: Caller, id: string): void {
    this.writable(caller, id);
    for (const file of this.files.values()) {
      if (file.id === id || file.parents.includes(id)) this.files.delete(file.id);
    }
  }

  private writable(caller: Caller, id: string): StoredFile {
    if (!caller.grant) throw new DriveFault(401, "required");
    return this.get(caller, id);
  }

  private canSee({ grant, resourceKeys }: Caller, file: StoredFile): boolean {
    if (grant) {
      const isInScope = file.madeByApp && grant.scopes.includes(SCOPE_FOR[file.space]);
      return isInScope && file.owner === grant.account;
    }
    const isOpen = file.openToLink || file.parents.some((id) => this.files.get(id)?.openToLink);
    return isOpen && resourceKeys.includes(`${file.id}/${file.resourceKey}`);
  }

  private fill(file: StoredFile, content: Buffer): void {
    if (this.fullAccounts.has(file.owner)) throw new DriveFault(403, "storageQuotaExceeded");
    this.lastWrite = Math.max(Date.now(), this.lastWrite + 1);
    file.content = content;
    file.md5Checksum = createHash("md5").update(content).digest("hex");
    file.modifiedTime = new Date(this.lastWrite).toISOString();
  }
}

function accountIn(space: Space, { grant }: Caller): string {
  if (!grant) throw new DriveFault(401, "required");
  if (!grant.scopes.includes(SCOPE_FOR[space])) {
    throw new DriveFault(403, "insufficientPermissions");
  }
  return grant.account;
}
