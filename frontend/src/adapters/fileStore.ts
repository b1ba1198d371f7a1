import { Directory, File, Paths } from "expo-file-system";

import type { Bytes } from "@/domain/bytes";
import type { FileStore } from "@/services/FileStore";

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

/** Reads a temporary file, and deletes it. */
export function takeFile(uri: string): Promise<Bytes> {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
