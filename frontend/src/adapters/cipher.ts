import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from "expo-crypto";

import type { Cipher } from "@/services/Cipher";

export const cipher: Cipher = {
  async encrypt(key, plain, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, secret, { additionalData });
    return sealed.combined();
  },
  async decrypt(key, sealed, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), secret, { additionalData });
  },
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
};
