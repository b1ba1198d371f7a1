import { type Bytes, jsonFromBytes, jsonToBytes } from "@/domain/bytes";
import { WIDGET_FORMAT, type WidgetFile } from "@/domain/widget/container";
import type { FileStore } from "@/services/FileStore";

const NUMBER_DIGITS = 9;

/** Null for a file that is missing, was cut short or is in another format. */
export async function readWidgetFile<Content extends WidgetFile>(
  files: FileStore,
  name: string,
): Promise<Content | null> {
  const bytes = await files.read(name);
  const content = bytes && parsedIfWhole(bytes);
  return content?.format === WIDGET_FORMAT ? (content as Content) : null;
}

export async function readNewest<Content extends WidgetFile>(
  files: FileStore,
  folder: string,
): Promise<Content | null> {
  for (const name of await newestFirst(files, folder)) {
    const content = await readWidgetFile<Content>(files, `${folder}/${name}`);
    if (content) return content;
  }
  return null;
}

/** Writes the folder's next numbered file and removes the older ones. False if nothing changed. */
export async function writeNewest(
  files: FileStore,
  folder: string,
  content: WidgetFile,
): Promise<boolean> {
  if (JSON.stringify(await readNewest(files, folder)) === JSON.stringify(content)) return false;
  const [last, ...older] = await newestFirst(files, folder);
  const number = String(parseInt(last ?? "0", 10) + 1).padStart(NUMBER_DIGITS, "0");
  await files.write(`${folder}/${number}.json`, jsonToBytes(content));
  // The last one stays, for a widget that listed the folder a moment ago.
  await Promise.all(older.map((name) => files.remove(`${folder}/${name}`)));
  return true;
}

async function newestFirst(files: FileStore, folder: string): Promise<string[]> {
  const names = await files.list(folder);
  return names
    .filter((name) => /^\d+\.json$/.test(name))
    .sort()
    .reverse();
}

function parsedIfWhole(bytes: Bytes): Partial<WidgetFile> | null {
  try {
    return jsonFromBytes(bytes) as Partial<WidgetFile> | null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
