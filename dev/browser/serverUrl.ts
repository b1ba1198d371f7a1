import { SYSTEM_KEYS } from "./systemKeys";

/** A test gives each phone a server of its own; otherwise `npm run dev` names one. */
export const serverUrl =
  localStorage.getItem(SYSTEM_KEYS.serverUrl) ?? String(process.env.EXPO_PUBLIC_SERVER_URL);
