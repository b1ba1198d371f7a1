import { createStore, delMany, get, setMany } from "idb-keyval";

import { asyncStorage } from "@/adapters/asyncStorage";
import type { KeyValueStore } from "@/services/KeyValueStore";

import { SYSTEM_KEYS } from "./systemKeys";

const LARGE = 8000;
const ELSEWHERE = "(in IndexedDB)";
const largeValues = createStore("large-values", "values");

/**
 * In a browser AsyncStorage is `localStorage`. It holds only 5 MB, so large values go to IndexedDB,
 * and it holds the pretend system's keys, which the app must not see.
 */
export const keyValues: KeyValueStore = {
  async keys() {
    const hidden = Object.values(SYSTEM_KEYS);
    return (await asyncStorage.keys()).filter((key) => !hidden.includes(key));
  },
  async read(keys) {
    const values = (await asyncStorage.read(keys)).map(async (value, index) =>
      value === ELSEWHERE ? ((await get<string>(keys[index]!, largeValues)) ?? null) : value,
    );
    return Promise.all(values);
  },
  async write(entries) {
    const large = entries.filter(([, value]) => value.length > LARGE);
    if (large.length > 0) await setMany(large as [string, string][], largeValues);
    await asyncStorage.write(
      entries.map(([key, value]) => [key, value.length > LARGE ? ELSEWHERE : value]),
    );
  },
  async remove(keys) {
    await Promise.all([asyncStorage.remove(keys), delMany([...keys], largeValues)]);
  },
};
