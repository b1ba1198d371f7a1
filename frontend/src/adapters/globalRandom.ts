import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, and the calendar library draws an id from it for every event.
globalThis.crypto ??= { getRandomValues } as Crypto;
