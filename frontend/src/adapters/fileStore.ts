import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/FileStore";

import type { TemporaryFiles } from "./imageEditor";

export function createFileStore(root: Directory): FileStore {
  return {
    async read(name) {
      const file = new File(root, name);
      return file.exists ? file.bytes() : null;
    },
    // A write isn't atomic but a move is. Nothing here yields, so one draft serves every write.
    async write(name, bytes) {
      const [draft, file] = [new File(Paths.cache, "draft"), new File(root, name)];
      draft.create({ overwrite: true });
      draft.write(bytes);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      draft.moveSync(file, { overwrite: true });
    },
    async remove(name) {
      // Each constructor throws on a path of the other kind.
      const { exists, isDirectory } = Paths.info(Paths.join(root, name));
      if (exists) new (isDirectory ? Directory : File)(root, name).delete();
    },
    async list(name) {
      const folder = new Directory(root, name);
      return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
    async uri(name) {
      const file = new File(root, name);
      return file.exists ? file.uri : null;
    },
  };
}

export async function readBase64(root: Directory, name: string): Promise<string | null> {
  const file = new File(root, name);
  return file.exists ? file.base64() : null;
}

export const temporaryFiles: TemporaryFiles = {
  takeBytes: (uri) => take(uri, (file) => file.bytes()),
  takeBase64: (uri) => take(uri, (file) => file.base64()),
};

function take<Content>(uri: string, read: (file: File) => Promise<Content>): Promise<Content> {
  const file = new File(uri);
  return read(file).finally(() => file.delete());
}
