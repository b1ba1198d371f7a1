import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from "expo-secure-store";

import { APP_GROUP } from "@/constants/appIds";
import { EXTENSION_KEY_ITEM } from "@/domain/notes/pushCard";
import type { SecretStore } from "@/services/SecretStore";

export const secureStore: SecretStore = {
  read: (name) => getItemAsync(name, optionsFor(name)),
  write: (name, value) => setItemAsync(name, value, optionsFor(name)),
  remove: (name) => deleteItemAsync(name, optionsFor(name)),
};

/** Only an iPhone reads these, and it fixes them at an item's first write. */
function optionsFor(name: string): SecureStoreOptions {
  return {
    // Pushes come while the phone is locked, and a restored phone must get an id of its own.
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    ...(name === EXTENSION_KEY_ITEM && { accessGroup: APP_GROUP }),
  };
}
