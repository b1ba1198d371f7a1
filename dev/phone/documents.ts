import type { Documents } from "@/services/Documents";

/** The other apps that files come from and go to. */
export interface FileExchange {
  /** Null if the user cancels. */
  choose(): Promise<File | null>;
  receive(file: File): Promise<void>;
}

/** A browser keeps large blobs on disk, so a file never has to fit in the page's memory. */
export function pretendDocuments(exchange: FileExchange): Documents {
  return {
    async pick() {
      const file = await exchange.choose();
      if (!file) return null;
      return {
        name: file.name,
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: async () => undefined,
      };
    },
    async create(name, type) {
      const parts: Blob[] = [];
      return {
        append: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
        share: () => exchange.receive(new File(parts.splice(0), name, { type })),
        discard: async () => void parts.splice(0),
      };
    },
    clearCopies: async () => undefined,
  };
}
