import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Documents } from "@/services/Documents";

import { pickerGone } from "./pickerGone";

const INCOMING = "incoming";
const OUTGOING = "outgoing";
const CAPTURES = "captures";
/** Where expo-image-picker leaves its copy of each photo. */
const PICKED_PHOTOS = "ImagePicker";

export const documents: Documents = {
  async pick() {
    // Any type: mail and chat apps relabel a zip, and the import names what is wrong with a file.
    const { result: picked } = await File.pickFileAsync({ mimeTypes: "*/*" });
    await pickerGone();
    if (!picked) return null;
    const { name } = picked;
    const file = await bringIn(picked);
    const handle = file.open(FileMode.ReadOnly);
    return {
      name,
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        clearFromCache(INCOMING);
      },
    };
  },

  async create(name, mimeType) {
    // Another app may still be reading a file once the sheet closes, so it stays until the next.
    clearFromCache(OUTGOING);
    const file = new File(Paths.cache, OUTGOING, name);
    file.create({ intermediates: true });
    // Through a handle a full disk is an error. With `write`'s `append`, it ends an iPhone's app.
    const handle = file.open(FileMode.WriteOnly);
    let isOpen = true;
    const close = (): void => {
      if (isOpen) handle.close();
      isOpen = false;
    };
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      async share() {
        close();
        await shareAsync(file.uri, { mimeType });
      },
      async discard() {
        close();
        file.delete();
      },
    };
  },

  clearCopies: async () => [INCOMING, OUTGOING, CAPTURES, PICKED_PHOTOS].forEach(clearFromCache),
};

/** view-shot leaves its files in folders of the system's choosing, beyond `clearCopies`. */
export async function gatherCapture(address: string): Promise<string> {
  // On iOS the address is a bare path.
  const capture = new File(address.replace(/^\//, "file:///"));
  const file = new File(Paths.cache, CAPTURES, capture.name);
  file.parentDirectory.create({ idempotent: true });
  await capture.move(file);
  return file.uri;
}

/**
 * An iPhone's picker hands over a copy. Android's hands over the user's own file, and the garbage
 * collector can close a handle that expo-file-system opens on that.
 */
async function bringIn(picked: File): Promise<File> {
  const file = new File(Paths.cache, INCOMING, "picked");
  file.parentDirectory.create({ idempotent: true });
  try {
    if (Platform.OS === "ios") await picked.move(file, { overwrite: true });
    else await picked.copy(file, { overwrite: true });
    return file;
  } catch (error) {
    clearFromCache(INCOMING);
    throw error;
  }
}

function clearFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}
