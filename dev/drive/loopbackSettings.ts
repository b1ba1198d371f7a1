import type { DriveSettings } from "@/adapters/drive/DriveClient";

export const LOOPBACK_PATH = "/dev/google";
export const LOOPBACK_API_KEY = "loopback-api-key";

/** Points the real Drive adapter at `driveRoutes`, as a user who has agreed to every scope. */
export function loopbackSettings(serverUrl: string, account: string): DriveSettings {
  const url = serverUrl + LOOPBACK_PATH;
  let kept: string | null = null;

  async function token(scopes: string[]): Promise<string> {
    if (kept) return kept;
    const query = new URLSearchParams({ account, scope: scopes.join(" ") });
    const fresh = await (await fetch(`${url}/token?${query}`, { method: "POST" })).text();
    return (kept ??= fresh);
  }

  async function discard(refused: string): Promise<void> {
    if (kept === refused) kept = null;
  }

  const authorization = {
    token,
    discard,
    ask: async (): Promise<void> => undefined,
    chooseAccount: async (): Promise<boolean> => false,
  };
  return { url, apiKey: LOOPBACK_API_KEY, authorization, locale: () => "en" };
}
