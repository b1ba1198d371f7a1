import type { CloudKit } from "../../frontend/modules/cloud-kit/CloudKit";

export const CLOUD_KIT_PATH = "/dev/cloud-kit";
/** Not an error status, which a browser would print for every missing record. */
export const REFUSED = 203;

/** The CloudKit module of a browser phone: each call goes to `cloudKitRoutes`, with its bytes last. */
export function httpCloudKit(serverUrl: string, account: string): CloudKit {
  async function call(method: string, all: unknown[]): Promise<unknown> {
    const body = all.find((arg) => arg instanceof Uint8Array);
    const args = JSON.stringify(all.filter((arg) => arg !== body));
    const url = `${serverUrl}${CLOUD_KIT_PATH}/${method}?${new URLSearchParams({ account, args })}`;
    const response = await fetch(url, { method: "POST", body: body?.slice() });
    if (response.status === REFUSED) throw Object.assign(new Error(method), await response.json());
    if (response.headers.has("Content-Type")) return response.json();
    return new Uint8Array(await response.arrayBuffer());
  }

  // A phone knows its own account without asking Apple each time.
  let userId: unknown;
  const local = { account: async () => (userId ??= await call("account", [])) };
  return new Proxy(local as CloudKit, {
    get: (own, method: string) =>
      (Reflect.get(own, method) as unknown) ?? ((...args: unknown[]) => call(method, args)),
  });
}
