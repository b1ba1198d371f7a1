import type { Log } from "@/services/Log";

export const log: Log = { error: (what, cause) => console.error(what, cause) };
