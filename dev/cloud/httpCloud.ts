import { CloudError, type CloudItem, type CloudStore, type Space } from "@/services/CloudStore";

/** One account of the cloud that `cloudRoutes` serves. */
export function createHttpCloud(serverUrl: string, account: string): CloudStore {
  function urlOf(path: string, space: Space = "private"): string {
    const query = new URLSearchParams({ account, ...(space === "private" ? {} : space) });
    return `${serverUrl}/dev/cloud/${path}?${query}`;
  }

  async function send(
    method: string,
    path: string,
    space?: Space,
    body?: BodyInit,
  ): Promise<Response> {
    const response = await fetch(urlOf(path, space), { method, body, cache: "no-store" }).catch(
      (cause: unknown) => {
        throw new CloudError("unreachable", { cause });
      },
    );
    if (!response.ok) throw new CloudError(response.status === 410 ? "gone" : "unreachable");
    return response;
  }

  async function ask<Answer>(...request: Parameters<typeof send>): Promise<Answer> {
    return (await send(...request)).json() as Promise<Answer>;
  }

  return {
    name: "iCloud",
    status: async () => ({ state: "on", account }),
    turnOn: async () => undefined,
    put: (space, name, bytes) => ask<string>("PUT", `items/${name}`, space, bytes.slice()),
    async get(space, name) {
      const response = await send("GET", `items/${name}`, space);
      return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
    },
    list: (space) => ask<CloudItem[]>("GET", "items", space),
    remove: async (space, name) => void (await send("DELETE", `items/${name}`, space)),
    onChange(listener) {
      const changes = new EventSource(urlOf("changes"));
      changes.onmessage = () => listener();
      return () => changes.close();
    },
    createSpace: () => ask<string>("POST", "spaces"),
    reserveAddress: () => ask<string | null>("POST", "addresses"),
    openSpace: async (address) => void (await send("PUT", "spaces", { address })),
    closeSpace: async (address) => void (await send("DELETE", "spaces", { address })),
  };
}
