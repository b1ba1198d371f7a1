import { createStore, delMany, get, keys, set } from "idb-keyval";

import type { Bytes } from "@/domain/bytes";

import { SYSTEM_KEYS } from "./systemKeys";
import type { Volume } from "../phone/files";
import { newSystemState, type SystemState, type System } from "../phone/state";
import { Watched } from "../phone/Watched";

export function newBrowserState(id = crypto.randomUUID().slice(0, 8)): SystemState {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    ...newSystemState(id),
    locale,
    timeZone,
    cloudLatency: 30,
    notch: window.parent !== window,
  };
}

/** Each origin is a phone of its own. */
export function loadSystem(): System {
  const saved = JSON.parse(localStorage.getItem(SYSTEM_KEYS.state) ?? "{}") as Partial<SystemState>;
  const system = new Watched({ ...newBrowserState(saved.id), ...saved });
  const save = (): void => localStorage.setItem(SYSTEM_KEYS.state, JSON.stringify(system.get()));
  system.subscribe(save);
  save();
  return system;
}

export function indexedVolume(database: string): Volume {
  const store = createStore(database, "files");
  const uris = new Map<string, Promise<string | null>>();
  const read = (name: string): Promise<Bytes | undefined> => get(name, store);
  const newUri = async (name: string): Promise<string | null> => {
    const bytes = await read(name);
    return bytes ? URL.createObjectURL(new Blob([bytes as BlobPart])) : null;
  };
  return {
    names: () => keys(store),
    get: read,
    set(name, bytes) {
      uris.delete(name);
      return set(name, bytes, store);
    },
    delete(names) {
      for (const name of names) uris.delete(name);
      return delMany(names, store);
    },
    uri(name) {
      const uri = uris.get(name) ?? newUri(name);
      uris.set(name, uri);
      return uri;
    },
  };
}
