import { bytesToHex, concatBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import type { Bytes } from "@/domain/bytes";
import { CloudError } from "@/services/CloudStore";

import type { Linked } from "./address";
import type { DriveClient, DriveRequest } from "./DriveClient";
import { nullIfMissing } from "./DriveRefusal";

export interface DriveFile extends Linked {
  name: string;
  md5Checksum: string;
  modifiedTime: string;
  trashed: boolean;
}

export type Access = Pick<DriveRequest, "anonymous" | "headers">;

interface FilePage {
  files: DriveFile[];
  nextPageToken?: string;
  incompleteSearch?: boolean;
}

export const FILES = "/drive/v3/files";
const FILE_FIELDS = "id,name,md5Checksum,modifiedTime,resourceKey,trashed";
const LARGEST_PAGE = 1000;
const LARGEST_SINGLE_UPLOAD = 5_000_000;
const BINARY = "application/octet-stream";

export async function listFiles(
  client: DriveClient,
  access: Access,
  query: { spaces: string; q: string },
): Promise<DriveFile[]> {
  const fields = `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`;
  // By id, since a file that is written meanwhile can turn up on two pages.
  const found = new Map<string, DriveFile>();
  let pageToken: string | undefined;
  do {
    const params = { ...query, fields, pageSize: LARGEST_PAGE, pageToken };
    const page: FilePage = await client.json({ ...access, url: FILES, params });
    if (page.incompleteSearch) throw new CloudError("unreachable", { cause: "A partial list" });
    for (const file of page.files) found.set(file.id, file);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return [...found.values()];
}

export function readMetadata(
  client: DriveClient,
  access: Access,
  id: string,
): Promise<DriveFile | null> {
  const request = { ...access, url: `${FILES}/${id}`, params: { fields: FILE_FIELDS } };
  return client.json<DriveFile>(request).catch(nullIfMissing);
}

export function createFile(
  client: DriveClient,
  metadata: { name: string; parents: [string] },
  bytes: Bytes,
): Promise<DriveFile> {
  const request = { method: "POST", url: `/upload${FILES}` };
  if (bytes.length > LARGEST_SINGLE_UPLOAD)
    return uploadInSession(client, request, metadata, bytes);

  const boundary = bytesToHex(randomBytes(16));
  const part = (type: string): string => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
  return client.json({
    ...request,
    params: { uploadType: "multipart", fields: FILE_FIELDS },
    headers: { "Content-Type": `multipart/related; boundary=${boundary}` },
    data: concatBytes(
      utf8ToBytes(`${part("application/json; charset=UTF-8")}${JSON.stringify(metadata)}\r\n`),
      utf8ToBytes(part(BINARY)),
      bytes,
      utf8ToBytes(`\r\n--${boundary}--`),
    ).buffer,
  });
}

export function replaceFile(client: DriveClient, id: string, bytes: Bytes): Promise<DriveFile> {
  const request = { method: "PATCH", url: `/upload${FILES}/${id}` };
  if (bytes.length > LARGEST_SINGLE_UPLOAD) return uploadInSession(client, request, {}, bytes);
  const params = { uploadType: "media", fields: FILE_FIELDS };
  return client.json({ ...request, params, ...bodyOf(bytes) });
}

/** For good, past the bin. A folder takes its files with it. */
export async function deleteFile(client: DriveClient, id: string): Promise<void> {
  await client.send({ method: "DELETE", url: `${FILES}/${id}` }).catch(nullIfMissing);
}

async function uploadInSession(
  client: DriveClient,
  request: DriveRequest,
  metadata: object,
  bytes: Bytes,
): Promise<DriveFile> {
  const params = { uploadType: "resumable", fields: FILE_FIELDS };
  const { headers } = await client.send({ ...request, params, data: metadata });
  return client.json({ method: "PUT", url: String(headers.location), ...bodyOf(bytes) });
}

function bodyOf(bytes: Bytes): Pick<DriveRequest, "headers" | "data"> {
  // A copy, since axios sends the whole buffer that a view looks into.
  return { headers: { "Content-Type": BINARY }, data: new Uint8Array(bytes).buffer };
}
