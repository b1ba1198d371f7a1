import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/services/KeyValueStore";

export const asyncStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  // AsyncStorage refuses an empty batch.
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
